import axios from 'axios';

import {BACKEND_URL} from './servers';

interface Mail {
  to: string;
  text: string;
}

const httpClient = axios.create({baseURL: BACKEND_URL, proxy: false});

/** Returns the code in the latest mail to `email`. Call it once the app asks for the code. */
export async function getSignInCode(email: string): Promise<string> {
  const {data: mails} = await httpClient.get<Mail[]>('/dev/mailbox');
  const code = mails.find(mail => mail.to === email)?.text.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`the mailbox has no sign-in code for email ${email}`);
  }
  return code;
}

export async function expireSpectatorCodes() {
  await httpClient.post('/dev/expire-codes');
}
