import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type RowContent, RowLayout} from '../ListRow';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface SwitchRowProps extends Pick<
  RowContent,
  'label' | 'description' | 'icon'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one TalkBack stop. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.description}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <RowLayout {...content}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      </RowLayout>
    </Touchable>
  );
}
