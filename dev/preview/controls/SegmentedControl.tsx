import type {ReactElement} from 'react';

import {listKeys} from './listKeys';

export interface ChoiceProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="segmented-control" role="group" aria-label={label}>
      {listKeys(labels).map(option => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => onChange(option)}>
          {labels[option]}
        </button>
      ))}
    </div>
  );
}
