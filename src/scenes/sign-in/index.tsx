import type {ReactElement} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {SignInForm} from './SignInForm';

export function SignInScene({
  navigation,
}: StackSceneProps<'SignIn'>): ReactElement {
  const {translate} = useTranslator();
  const showSnackbar = useSnackbar();

  function handleSignedIn(email: string): void {
    showSnackbar({message: translate('account.signedIn', {email})});
    // The user can leave the screen during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <SignInForm onBack={navigation.goBack} onSignedIn={handleSignedIn} />;
}
