import type {ReactElement, ReactNode} from 'react';

import {Icon, type IconName} from '../../common/Icon';
import {listKeys} from './listKeys';
import type {ChoiceProps} from './SegmentedControl';

interface ToggleRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="panel">
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

export function ToggleRow({
  icon,
  label,
  isOn,
  onChange,
}: ToggleRowProps): ReactElement {
  return (
    <button
      className="control-row"
      role="switch"
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}>
      <Icon name={icon} />
      {label}
      <span className="switch" />
    </button>
  );
}

export function SelectRow<Value extends string>({
  icon,
  label,
  labels,
  value,
  onChange,
}: ChoiceProps<Value> & {icon: IconName}): ReactElement {
  const options = listKeys(labels);

  return (
    <label className="control-row">
      <Icon name={icon} />
      {label}
      <select
        value={value}
        onChange={event =>
          onChange(options[event.target.selectedIndex] ?? value)
        }>
        {options.map(option => (
          <option key={option} value={option}>
            {labels[option]}
          </option>
        ))}
      </select>
    </label>
  );
}
