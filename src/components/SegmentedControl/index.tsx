import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ChoiceProps} from '../choice';
import {Section} from '../Section';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

/** Shows `label` above the segments, and the selected option's description below them. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const selectedOption = options.find(option => option.value === value);
  // More than two segments fit a 320 dp screen only when they are sized by their labels.
  const hasEqualWidths = options.length === 2;

  return (
    <Section title={label} description={selectedOption?.description}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(option => {
          const isSelected = option === selectedOption;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, hasEqualWidths && styles.equalSegment]}>
              {isSelected && <View style={styles.selection} />}
              <Text
                preset="labelStrong"
                color={isSelected ? 'textInverse' : 'textSecondary'}
                align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
