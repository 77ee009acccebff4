import {signedIn} from '../../src/features/account/accountSlice';
import type {Translate} from '../../src/i18n/translator';
import type {Phone} from './phone';

export async function submitEmail(
  {screen}: Phone,
  translate: Translate,
  email: string,
) {
  await screen
    .getByRole('textbox', {name: translate('account.emailStep.label')})
    .fill(email);
  await screen
    .getByRole('button', {name: translate('account.emailStep.submit')})
    .click();
}

/** Signs the phone in without a code request, of which the backend allows 30 for each IP address. */
export async function storeSession(
  {screen}: Phone,
  email: string,
  token: string,
) {
  await screen.evaluate(
    async session => {
      await window.phone?.services.tokenStore.setToken(session.token);
      window.phone?.runtime.store.dispatch(session.action);
    },
    {token, action: signedIn({email})},
  );
}
