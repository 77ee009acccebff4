import {useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useServices} from '../../features/store/ServicesContext';
import {syncWithWatch} from '../../features/watch-sync/syncWithWatch';
import {
  selectConnectionState,
  type WatchConnectionState,
} from '../../features/watch-sync/watchSyncSlice';
import {useTranslator} from '../../i18n/TranslatorContext';

interface PairingGuideViewModel {
  connectionState: WatchConnectionState;
  isChecking: boolean;
  checkConnection: () => Promise<void>;
  openBluetoothSettings: () => Promise<void>;
}

export function usePairingGuideViewModel(): PairingGuideViewModel {
  const {translate} = useTranslator();
  const {systemSettings, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const connectionState = useAppSelector(selectConnectionState) ?? 'not_paired';
  const [isChecking, setIsChecking] = useState(false);

  function showFailure(error: unknown): void {
    crashReporter.reportError(error);
    showSnackbar({message: translate('common.errorTitle')});
  }

  async function checkConnection(): Promise<void> {
    setIsChecking(true);
    try {
      if ((await dispatch(syncWithWatch())) !== 'connected') {
        showSnackbar({message: translate('pairing.stillNotConnected')});
      }
    } catch (error) {
      showFailure(error);
    }
    setIsChecking(false);
  }

  return {
    connectionState,
    isChecking,
    checkConnection,
    openBluetoothSettings: () =>
      systemSettings.openBluetoothSettings().catch(showFailure),
  };
}
