import type {ReactElement} from 'react';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import type {RestoreResult} from '../../features/backup/restoreBackup';
import {useTranslator} from '../../i18n/TranslatorContext';
import {describeRestoreResult} from './describeRestoreResult';

interface RestoreResultDialogProps {
  result: RestoreResult;
  onOpenHistory: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function RestoreResultDialog({
  result,
  onOpenHistory,
  onRetry,
  onClose,
}: RestoreResultDialogProps): ReactElement {
  const {translate} = useTranslator();
  const isRestored = result.kind === 'restored';

  return (
    <ConfirmDialog
      isVisible
      {...describeRestoreResult(result, translate)}
      confirmLabel={translate(
        isRestored ? 'backup.openHistory' : 'backup.chooseAgain',
      )}
      onConfirm={isRestored ? onOpenHistory : onRetry}
      cancelLabel={translate('common.close')}
      onCancel={onClose}
    />
  );
}
