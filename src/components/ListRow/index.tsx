import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {colors} from '../../theme';
import {Icon} from '../Icon';
import {Tag, type TagProps} from '../Tag';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {type RowContent, RowLayout} from './RowLayout';
import {styles} from './styles';

export {type RowContent, RowLayout};

interface ListRowProps extends RowContent {
  value?: string;
  tag?: TagProps;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row that is not destructive and has no tag. */
  hasChevron?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
}

export function ListRow({
  value,
  tag,
  trailing,
  hasChevron,
  isBusy = false,
  onPress,
  ...content
}: ListRowProps): ReactElement {
  const isChevronVisible =
    hasChevron ?? (onPress !== undefined && !tag && !content.isDestructive);
  const row = (
    <RowLayout {...content}>
      {value !== undefined && (
        <Text
          preset="label"
          color="textSecondary"
          align="right"
          style={styles.value}>
          {value}
        </Text>
      )}
      {tag && <Tag {...tag} />}
      {trailing}
      {isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {!isBusy && isChevronVisible && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      )}
    </RowLayout>
  );

  if (onPress === undefined) {
    return <View accessible>{row}</View>;
  }
  return (
    <Touchable
      aria-label={[content.label, value, tag?.label].filter(Boolean).join(', ')}
      accessibilityHint={content.description}
      aria-busy={isBusy}
      disabled={content.isDisabled || isBusy}
      onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}
