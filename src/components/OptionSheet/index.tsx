import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BottomSheet, type SheetVisibility} from '../BottomSheet';
import type {ChoiceProps} from '../choice';
import {RadioRow} from '../RadioRow';

/** A single choice. Selecting an option calls `onClose`, then `onChange`. */
export function OptionSheet<Value>({
  isVisible,
  onClose,
  label,
  options,
  value,
  onChange,
}: SheetVisibility & ChoiceProps<Value>): ReactElement {
  return (
    <BottomSheet isList isVisible={isVisible} title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
