import axios, {AxiosError, type AxiosInstance} from 'axios';

import type {EventStreamClient} from '../../../src/services/EventStreamClient';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from '../../services/fakeNetworkMonitor';
import type {FakeServices} from '../../services/fakeServices';
import {type ConditionStore, observeCondition} from '../conditions';

type NetworkServices = Pick<
  FakeServices,
  'networkMonitor' | 'httpClient' | 'eventStreamClient'
>;

/** Returns real transports, which fail while the `isOnline` condition is false. */
export function createBrowserNetwork(
  conditions: ConditionStore,
): NetworkServices {
  const networkMonitor = createFakeNetworkMonitor();
  observeCondition(conditions, 'isOnline', networkMonitor.setOnline);
  return {
    networkMonitor,
    httpClient: createHttpClient(networkMonitor),
    eventStreamClient: createEventStreamClient(networkMonitor),
  };
}

function createHttpClient(networkMonitor: FakeNetworkMonitor): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use(config => {
    if (!networkMonitor.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}

function createEventStreamClient(
  networkMonitor: FakeNetworkMonitor,
): EventStreamClient {
  return {
    openStream(url, {eventListeners, onClose}) {
      const source = new EventSource(url);
      const removeListener = networkMonitor.addConnectivityListener(
        isOnline => {
          if (!isOnline) {
            // Deferred, because a real stream never fails before `openStream` has returned.
            queueMicrotask(failStream);
          }
        },
      );

      function closeStream(): void {
        removeListener();
        source.close();
      }

      function failStream(): void {
        closeStream();
        onClose();
      }

      for (const [name, listener] of Object.entries(eventListeners)) {
        source.addEventListener(name, event => listener(event.data));
      }
      source.addEventListener('error', failStream);
      return closeStream;
    },
  };
}
