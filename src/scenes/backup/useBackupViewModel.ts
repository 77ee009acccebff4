import {useState} from 'react';

import {BACKUP_FORMAT} from '../../features/backup/backupFormat';
import {
  restoreBackup,
  type RestoreResult,
} from '../../features/backup/restoreBackup';
import {selectAccessRules} from '../../features/premium/accessRules';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useAppNavigation} from '../../navigation/routes';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';
import {useExportAction} from '../common/useExportAction';

interface BackupViewModel {
  canExport: boolean;
  backupAction: BusyAction;
  restoreAction: BusyAction;
  restoreResult: RestoreResult | null;
  dismissResult: () => void;
  openHistory: () => void;
  goBack: () => void;
}

export function useBackupViewModel(): BackupViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {canExport} = useAppSelector(selectAccessRules);
  const [restoreResult, setRestoreResult] = useState<RestoreResult | null>(
    null,
  );

  const backupAction = useExportAction(BACKUP_FORMAT, 'backup.create.empty');
  const restoreAction = useBusyAction(async () => {
    setRestoreResult(null);
    setRestoreResult(await dispatch(restoreBackup()));
  });

  return {
    canExport,
    backupAction,
    restoreAction,
    restoreResult,
    dismissResult: () => setRestoreResult(null),
    openHistory() {
      setRestoreResult(null);
      navigation.popTo('Tabs', {screen: 'History'});
    },
    goBack: navigation.goBack,
  };
}
