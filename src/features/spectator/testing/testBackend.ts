import axios, {AxiosError} from 'axios';
import {EventSource} from 'eventsource';

import {startDevBackend} from '../../../../dev/backend/startDevBackend';
import type {FakeServices} from '../../../../dev/services/fakeServices';
import type {EventStreamClient} from '../../../services/EventStreamClient';

export type TestBackend = ReturnType<typeof setUpTestBackend>;

/** Runs an empty backend on loopback around each test. It shares the test's fake clock. */
export function setUpTestBackend() {
  // React Native's build of axios has no Node.js adapter.
  const client = axios.create({adapter: 'fetch', validateStatus: () => true});
  let backend;

  beforeEach(async () => {
    backend = await startDevBackend({port: 0});
    client.defaults.baseURL = backend.url;
  });
  afterEach(() => backend.stopBackend());

  return {
    connectServices: (services: FakeServices) =>
      connectServices(services, backend.url),
    async getLatestMail() {
      const {data: mails} = await client.get('/dev/mailbox');
      return mails[0];
    },
    async getSignInCode() {
      const mail = await this.getLatestMail();
      return mail.text.match(/\d{6}/)[0];
    },
    /** Resolves with what a spectator gets for `code`, or null for a 404. */
    async getView(code: string) {
      const {status, data} = await client.get(`/spectator/${code}`);
      return status === 404 ? null : data;
    },
    expireCodes: () => client.post('/dev/expire-codes'),
    /** Invalidates the phone's token, as its expiry does. */
    async revokeToken({tokenStore}: FakeServices) {
      const headers = {Authorization: `Bearer ${await tokenStore.getToken()}`};
      await client.delete('/auth/session', {headers});
    },
  };
}

/** Adds real transports, which fail after `networkMonitor.setOnline(false)`. */
function connectServices(
  services: FakeServices,
  backendUrl: string,
): FakeServices {
  const {networkMonitor} = services;
  const httpClient = axios.create({adapter: 'fetch'});
  httpClient.interceptors.request.use(config =>
    networkMonitor.isOnline()
      ? config
      : Promise.reject(new AxiosError('Network Error')),
  );

  const eventStreamClient: EventStreamClient = {
    openStream(url, {eventListeners, onClose}) {
      const source = new EventSource(url);
      source.onerror = onClose;
      Object.entries(eventListeners).forEach(([name, listener]) =>
        source.addEventListener(name, ({data}) => listener(data)),
      );
      const removeListener = networkMonitor.addConnectivityListener(
        isOnline => isOnline || onClose(),
      );
      return () => {
        removeListener();
        source.close();
      };
    },
  };

  return {
    ...services,
    config: {...services.config, backendUrl},
    httpClient,
    eventStreamClient,
  };
}
