import {
  getOutboxItemPath,
  LIVE_ITEM_PATH,
  type MatchSnapshot,
} from '@wristpoint/domain';

import type {Unsubscribe} from '../../src/services/Unsubscribe';
import type {
  WatchConnectionState,
  WatchDataItem,
  WearableClient,
} from '../../src/services/WearableClient';
import {createEmitter} from './emitter';

export interface FakeWearableClient extends WearableClient {
  /** The payload of the phone's last `putSettings` call. */
  settingsPayload: string | null;
  setConnectionState(state: WatchConnectionState): void;
  /** A message is lost while the watch is disconnected. */
  sendMessage(payload: string): void;
  /** A data item waits until the watch is connected. */
  putDataItem(path: string, payload: string): void;
  /** Sends a revision as the watch app does: as a message and as data items. */
  sendSnapshot(snapshot: MatchSnapshot): void;
  /** `listener` is called when Android would start the headless task for new data items. */
  addDataListener(listener: () => void): Unsubscribe;
}

export function createFakeWearableClient(): FakeWearableClient {
  const connectionEvents = createEmitter();
  const dataEvents = createEmitter();
  const messageEvents = createEmitter<[string]>();
  const deliveredItemsByUri = new Map<string, WatchDataItem>();
  let pendingItems: WatchDataItem[] = [];
  let connectionState: WatchConnectionState = 'connected';

  function deliverPendingItems(): void {
    if (connectionState !== 'connected' || pendingItems.length === 0) {
      return;
    }
    pendingItems.forEach(item => deliveredItemsByUri.set(item.uri, item));
    pendingItems = [];
    dataEvents.emitEvent();
  }

  function assertApiAvailable(): void {
    if (connectionState === 'api_unavailable') {
      throw new Error('Wearable.API is not available on this device');
    }
  }

  const client: FakeWearableClient = {
    getConnectionState: async () => connectionState,
    addConnectionListener: connectionEvents.addListener,
    addMessageListener: messageEvents.addListener,
    async listDataItems() {
      assertApiAvailable();
      return [...deliveredItemsByUri.values()];
    },
    async deleteDataItem(uri) {
      deliveredItemsByUri.delete(uri);
    },
    async putSettings(payload) {
      assertApiAvailable();
      client.settingsPayload = payload;
    },

    settingsPayload: null,
    setConnectionState(state) {
      connectionState = state;
      deliverPendingItems();
      connectionEvents.emitEvent();
    },
    sendMessage(payload) {
      if (connectionState === 'connected') {
        messageEvents.emitEvent(payload);
      }
    },
    putDataItem(path, payload) {
      pendingItems.push({uri: `wear://watch${path}`, path, payload});
      deliverPendingItems();
    },
    sendSnapshot(snapshot) {
      const {matchId, seq, status} = snapshot.state;
      const payload = JSON.stringify(snapshot);
      client.sendMessage(payload);
      client.putDataItem(LIVE_ITEM_PATH, payload);
      if (status !== 'in_progress') {
        client.putDataItem(getOutboxItemPath(matchId, seq), payload);
      }
    },
    addDataListener: dataEvents.addListener,
  };
  return client;
}
