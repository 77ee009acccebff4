import axios from 'axios';

const SIGN_IN_CODE_PATTERN = /\d{6}/;

export interface SignInMail {
  to: string;
  code: string | undefined;
}

/** Calls the routes that only the dev backend has. */
interface DevBackendClient {
  /** Newest first. */
  listSignInMails(): Promise<SignInMail[]>;
  expireSpectatorCodes(): Promise<void>;
}

export function createDevBackendClient(backendUrl: string): DevBackendClient {
  const httpClient = axios.create({baseURL: backendUrl, proxy: false});

  return {
    async listSignInMails() {
      const response =
        await httpClient.get<{to: string; text: string}[]>('/dev/mailbox');
      return response.data.map(({to, text}) => ({
        to,
        code: SIGN_IN_CODE_PATTERN.exec(text)?.[0],
      }));
    },
    async expireSpectatorCodes() {
      await httpClient.post('/dev/expire-codes');
    },
  };
}
