import {randomUUID} from 'node:crypto';

import {signedIn} from '../../src/features/account/accountSlice';
import {createTranslator, type Translate} from '../../src/i18n/translator';
import {getSignInCode} from './backend';
import {expect} from './fixtures';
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

/** Completes the English sign-in form that sharing opens, and resolves with the spectator code. */
export async function signInToShare(phone: Phone) {
  const {screen} = phone;
  const email = `${randomUUID()}@example.com`;
  await submitEmail(phone, createTranslator('en').translate, email);
  await expect(screen.getByText('Check your email')).toBeVisible();
  await screen.getByLabel('Sign-in code').fill(await getSignInCode(email));
  const link = await screen.getByText(/\/s\/\w{6}$/).innerText();
  return link.slice(-6);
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
