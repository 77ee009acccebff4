import type {DeviceStorage} from '../../common/deviceStorage';
import {
  createFakeWearableClient,
  type FakeWearableClient,
} from '../../services/fakeWearableClient';
import {createWatchDevice, type WatchDevice} from '../../watch/watchDevice';
import {type ConditionStore, observeCondition} from '../conditions';

interface Pairing {
  watch: WatchDevice;
  /** The phone's end of the Data Layer. It notifies `watch` of each write. */
  wearableClient: FakeWearableClient;
}

export function pairWatch(
  storage: DeviceStorage,
  conditions: ConditionStore,
): Pairing {
  const dataLayer = createFakeWearableClient();
  observeCondition(conditions, 'connectionState', dataLayer.setConnectionState);
  const watch = createWatchDevice(storage, dataLayer);

  return {
    watch,
    wearableClient: {
      ...dataLayer,
      async deleteDataItem(uri) {
        await dataLayer.deleteDataItem(uri);
        watch.acknowledgeDataItem(uri);
      },
      async putSettings(payload) {
        await dataLayer.putSettings(payload);
        watch.readPhoneSettings();
      },
    },
  };
}
