import type {ReactElement} from 'react';
import {Icon} from '../Icon';
import {RowLayout} from '../ListRow';
import {Touchable} from '../Touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  label,
  description,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}>
      <RowLayout label={label} description={description}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      </RowLayout>
    </Touchable>
  );
}
