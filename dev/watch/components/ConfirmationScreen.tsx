import type {ReactElement} from 'react';

import {Icon} from '../../common/Icon';
import type {ScreenProps} from '../useWatchViewModel';

interface ConfirmationScreenProps extends ScreenProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmationScreen({
  watch,
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmationScreenProps): ReactElement {
  return (
    <div className="confirmation-screen">
      <h3>{title}</h3>
      <p>{message}</p>
      <div className="pill-buttons">
        <button aria-label={watch.getString('cancel')} onClick={watch.goBack}>
          <Icon name="close" />
        </button>
        <button
          aria-label={confirmLabel}
          data-variant="primary"
          onClick={onConfirm}>
          <Icon name="check" />
        </button>
      </div>
    </div>
  );
}
