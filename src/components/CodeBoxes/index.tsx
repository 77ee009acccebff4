import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import {styles} from './styles';

export const CODE_BOX_COUNT = 6;

interface CodeBoxesProps {
  code: string;
  highlightedIndex?: number;
}

/** Shows a code with one box for each character. TalkBack spells it. */
export function CodeBoxes({
  code,
  highlightedIndex,
}: CodeBoxesProps): ReactElement {
  const characters = Array.from(code);

  return (
    <View
      accessible
      role="group"
      aria-label={characters.join(' ')}
      style={styles.row}>
      {Array.from({length: CODE_BOX_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            index === highlightedIndex && styles.highlightedBox,
          ]}>
          <Text preset="display">{characters[index]}</Text>
        </View>
      ))}
    </View>
  );
}
