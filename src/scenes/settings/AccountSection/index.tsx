import type {ReactElement} from 'react';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useIsNarrowScreen} from '../../../components/hooks/useIsNarrowScreen';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useAccountViewModel} from './useAccountViewModel';

export function AccountSection(): ReactElement {
  const {translate} = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const {
    email,
    isSharing,
    dialog,
    setDialog,
    openSignIn,
    signOutAction,
    deleteAction,
  } = useAccountViewModel();

  if (email === null) {
    return (
      <ListGroup title={translate('account.title')}>
        <ListRow
          icon="account-outline"
          label={translate('account.signIn')}
          description={translate('account.signInHint')}
          onPress={openSignIn}
        />
      </ListGroup>
    );
  }
  const signOutLabel = translate('account.signOut.label');
  // A narrow row has no room for an email beside the action.
  const signOutRowTexts = isNarrowScreen
    ? {label: signOutLabel, description: email}
    : {label: email, value: signOutLabel};

  return (
    <>
      <ListGroup title={translate('account.title')}>
        <ListRow
          icon="account-outline"
          {...signOutRowTexts}
          hasChevron={false}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon="cloud-remove-outline"
          label={translate('account.deletion.label')}
          isDestructive
          onPress={() => setDialog('deletion')}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={dialog === 'signOut'}
        title={translate('account.signOut.title')}
        message={translate(
          isSharing
            ? 'account.signOut.sharingMessage'
            : 'account.signOut.message',
        )}
        confirmLabel={signOutLabel}
        isDestructive={isSharing}
        isBusy={signOutAction.isBusy}
        onConfirm={signOutAction.runAction}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        isVisible={dialog === 'deletion'}
        title={translate('account.deletion.title')}
        message={translate('account.deletion.message')}
        confirmLabel={translate('common.delete')}
        isDestructive
        isBusy={deleteAction.isBusy}
        onConfirm={deleteAction.runAction}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
