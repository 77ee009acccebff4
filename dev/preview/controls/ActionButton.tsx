import type {ReactElement} from 'react';

import {Icon, type IconName} from '../../common/Icon';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onClick: () => void;
}

export function ActionButton({
  icon,
  label,
  isDisabled,
  onClick,
}: ActionButtonProps): ReactElement {
  return (
    <button className="action-button" disabled={isDisabled} onClick={onClick}>
      <Icon name={icon} />
      {label}
    </button>
  );
}
