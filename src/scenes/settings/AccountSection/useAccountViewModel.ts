import {useState} from 'react';

import {useSnackbar} from '../../../components/Snackbar';
import {
  selectEmail,
  selectIsSignedIn,
} from '../../../features/account/accountSlice';
import {deleteCloudData} from '../../../features/account/deleteCloudData';
import {signOut} from '../../../features/account/signOut';
import {selectShares} from '../../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../../features/store/hooks';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useAppNavigation} from '../../../navigation/routes';
import {describeApiFailure} from '../../common/describeApiFailure';
import {type BusyAction, useBusyAction} from '../../common/useBusyAction';

type AccountDialog = 'signOut' | 'deletion' | null;

interface AccountViewModel {
  /** Null when signed out. */
  email: string | null;
  isSharing: boolean;
  dialog: AccountDialog;
  setDialog: (dialog: AccountDialog) => void;
  openSignIn: () => void;
  signOutAction: BusyAction;
  deleteAction: BusyAction;
}

export function useAccountViewModel(): AccountViewModel {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const email = useAppSelector(state =>
    selectIsSignedIn(state) ? selectEmail(state) : null,
  );
  const isSharing = useAppSelector(state => selectShares(state).length > 0);
  const [dialog, setDialog] = useState<AccountDialog>(null);

  function openSignIn(): void {
    navigation.navigate('SignIn');
  }

  const signOutAction = useBusyAction(async () => {
    const result = await dispatch(signOut());
    setDialog(null);
    if (result.kind === 'ok') {
      showSnackbar({message: translate('account.signOut.done')});
    } else {
      const {hint} = describeApiFailure(result, translate);
      showSnackbar({message: translate('account.signOut.failed', {hint})});
    }
  });

  const deleteAction = useBusyAction(async () => {
    const result = await dispatch(deleteCloudData());
    setDialog(null);
    if (result.kind === 'ok') {
      showSnackbar({message: translate('account.deletion.done')});
    } else if (result.kind === 'unauthorized') {
      showSnackbar({message: translate('account.deletion.signInFirst')});
      openSignIn();
    } else {
      const {hint} = describeApiFailure(result, translate);
      showSnackbar({message: translate('account.deletion.failed', {hint})});
    }
  });

  return {
    email,
    isSharing,
    dialog,
    setDialog,
    openSignIn,
    signOutAction,
    deleteAction,
  };
}
