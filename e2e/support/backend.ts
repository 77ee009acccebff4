import type {Page} from '@playwright/test';

import {createDevBackendClient} from '../../dev/common/devBackendClient';
import {BACKEND_URL} from './servers';

const client = createDevBackendClient(BACKEND_URL);

export const {expireSpectatorCodes} = client;

/** Returns the code in the latest mail to `email`. Call it once the app asks for the code. */
export async function getSignInCode(email: string): Promise<string> {
  const mails = await client.listSignInMails();
  const code = mails.find(mail => mail.to === email)?.code;
  if (code === undefined) {
    throw new Error(`the mailbox has no sign-in code for email ${email}`);
  }
  return code;
}

/** Opens a shared match with its event stream left pending, so that no event resets the age of its state. */
export async function openWithoutEvents(
  page: Page,
  openMatch: () => Promise<unknown>,
) {
  await page.route('**/events', () => {});
  await Promise.all([page.waitForRequest('**/events'), openMatch()]);
}
