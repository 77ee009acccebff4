import {useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {deleteMatch, undeleteMatch} from '../../features/history/matchEdits';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {type StoredMatchState, useStoredMatch} from '../common/useStoredMatch';
import {useTryDispatch} from '../common/useTryDispatch';
import {useBusyAction} from '../common/useBusyAction';

interface MatchDetailViewModel {
  state: StoredMatchState;
  isDeleteDialogVisible: boolean;
  isDeleting: boolean;
  goBack: () => void;
  editMatch: () => void;
  requestDeletion: () => void;
  cancelDeletion: () => void;
  confirmDeletion: () => void;
}

export function useMatchDetailViewModel(matchId: string): MatchDetailViewModel {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const tryDispatch = useTryDispatch();
  // A link can change `matchId` while the dialog is open.
  const [dialogMatchId, setDialogMatchId] = useState<string | null>(null);

  async function undoDeletion(): Promise<void> {
    await tryDispatch(undeleteMatch(matchId), {
      message: translate('matchDetail.delete.undoFailed'),
      action: {label: translate('common.retry'), onPress: undoDeletion},
    });
  }

  const deleteAction = useBusyAction(async () => {
    const isDeleted = await tryDispatch(deleteMatch(matchId), {
      message: translate('matchDetail.delete.failed'),
    });
    setDialogMatchId(null);
    if (isDeleted) {
      navigation.goBack();
      showSnackbar({
        message: translate('matchDetail.delete.done'),
        action: {label: translate('common.undo'), onPress: undoDeletion},
      });
    }
  });

  return {
    state: useStoredMatch(matchId),
    isDeleteDialogVisible: dialogMatchId === matchId,
    isDeleting: deleteAction.isBusy,
    goBack: navigation.goBack,
    editMatch: () => navigation.navigate('EditMatch', {matchId}),
    requestDeletion: () => setDialogMatchId(matchId),
    cancelDeletion: () => setDialogMatchId(null),
    confirmDeletion: deleteAction.runAction,
  };
}
