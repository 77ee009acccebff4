import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Text} from '../Text';
import {styles} from './styles';

interface SectionHeaderProps {
  title: string;
  /** A string is rendered as a caption. */
  trailing?: string | ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" preset="overline" color="textSecondary">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text preset="caption" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}
