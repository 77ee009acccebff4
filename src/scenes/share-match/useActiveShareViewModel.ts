import {useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {
  type Share,
  shareStopRequested,
} from '../../features/spectator/sharingSlice';
import {useAppDispatch} from '../../features/store/hooks';
import {useServices} from '../../features/store/ServicesContext';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useBusyAction} from '../common/useBusyAction';

interface ActiveShareViewModel {
  isStopDialogVisible: boolean;
  setIsStopDialogVisible: (isVisible: boolean) => void;
  copyLink: () => void;
  sendLink: () => void;
  stopSharing: () => void;
}

export function useActiveShareViewModel({
  code,
  link,
  names,
}: Share): ActiveShareViewModel {
  const {translate} = useTranslator();
  const {clipboard, shareSheet, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isStopDialogVisible, setIsStopDialogVisible] = useState(false);

  function copyLink(): void {
    clipboard.copyText(link);
    showSnackbar({message: translate('sharing.linkCopied')});
  }

  const sendAction = useBusyAction(async () => {
    try {
      await shareSheet.shareText(
        translate('sharing.invitation', {...names, link}),
      );
    } catch (error) {
      crashReporter.reportError(error);
      showSnackbar({message: translate('sharing.sendFailed')});
    }
  });

  return {
    isStopDialogVisible,
    setIsStopDialogVisible,
    copyLink,
    sendLink: sendAction.runAction,
    stopSharing: () => dispatch(shareStopRequested({code})),
  };
}
