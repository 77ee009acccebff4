import type {AxiosInstance} from 'axios';
import {
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import {selectShares} from '../../../src/features/spectator/sharingSlice';
import {
  createDevBackendClient,
  type SignInMail,
} from '../../common/devBackendClient';
import {Icon} from '../../common/Icon';
import type {PhoneHandle} from '../../phone/phoneHandle';
import {ActionButton} from './ActionButton';
import {ControlGroup} from './ControlRows';

const backendClient = createDevBackendClient(import.meta.env.BACKEND_URL);

export function SpectatorControls({phone}: {phone: PhoneHandle}): ReactElement {
  const {store} = phone.runtime;
  const link = useSyncExternalStore(
    store.subscribe,
    () => selectShares(store.getState()).at(-1)?.link,
  );
  const mail = useLatestSignInMail(phone.services.httpClient);

  return (
    <ControlGroup title="Spectators">
      <div className="control-row">
        <Icon name="email-outline" />
        <span>{mail?.to ?? 'Sign-in email'}</span>
        <output aria-label="Sign-in code">
          {mail ? <code>{mail.code}</code> : 'None yet'}
        </output>
      </div>
      {link === undefined ? (
        <p className="note">
          Share a match on the phone to open it as a spectator.
        </p>
      ) : (
        <div className="actions">
          <ActionButton
            icon="web"
            label="Web page"
            onClick={() => openPhoneWindow(link)}
          />
          <ActionButton
            icon="cellphone"
            label="Second phone"
            onClick={() => openSpectatorPhone(link)}
          />
          <ActionButton
            icon="timer-off-outline"
            label="Expire the code"
            onClick={backendClient.expireSpectatorCodes}
          />
        </div>
      )}
    </ControlGroup>
  );
}

/** Reads the mailbox now, and after each request of `httpClient` for a sign-in code. */
function useLatestSignInMail(
  httpClient: AxiosInstance,
): SignInMail | undefined {
  const [mails, setMails] = useState<SignInMail[]>([]);

  useEffect(() => {
    void backendClient.listSignInMails().then(setMails);
    const interceptorId = httpClient.interceptors.response.use(response => {
      if (response.config.url?.endsWith('/auth/code')) {
        void backendClient.listSignInMails().then(setMails);
      }
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [httpClient]);

  return mails[0];
}

function openSpectatorPhone(link: string): void {
  const query = new URLSearchParams({
    device: 'spectator',
    scenario: 'not-paired',
    link,
  });
  openPhoneWindow(`/phone.html?${query}`);
}

function openPhoneWindow(url: string): void {
  window.open(url, '_blank', 'width=390,height=844');
}
