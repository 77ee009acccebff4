import {isOutboxItemPath, LIVE_ITEM_PATH} from '@wristpoint/domain';
import type {watchEvents} from 'react-native-wear-connectivity';
import type {NodeCounts, Spec as WatchModule} from '../../specs/NativeWatch';
import type {WatchConnectionState, WearableClient} from '../WearableClient';

const SETTINGS_ITEM_PATH = '/settings';

export function createWearableClient(
  watchModule: WatchModule,
  messageEvents: typeof watchEvents,
): WearableClient {
  return {
    async getConnectionState() {
      if (!(await watchModule.isApiAvailable())) {
        return 'api_unavailable';
      }
      return deriveConnectionState(await watchModule.getNodeCounts());
    },

    addConnectionListener(listener) {
      const subscription = watchModule.onNodesChanged(listener);
      return () => subscription.remove();
    },

    addMessageListener(listener) {
      const unsubscribe = messageEvents.addListener(
        'message',
        ({payload}: {payload?: unknown}) => {
          if (typeof payload === 'string') {
            listener(payload);
          }
        },
      );
      return () => unsubscribe();
    },

    async listDataItems() {
      const items = await watchModule.listDataItems();
      return items.filter(
        ({path}) => path === LIVE_ITEM_PATH || isOutboxItemPath(path),
      );
    },

    deleteDataItem: uri => watchModule.deleteDataItem(uri),

    putSettings: payload =>
      watchModule.putDataItem(SETTINGS_ITEM_PATH, payload),
  };
}

function deriveConnectionState(counts: NodeCounts): WatchConnectionState {
  if (counts.reachableInstalledCount > 0) {
    return 'connected';
  }
  if (counts.installedCount > 0) {
    return 'disconnected';
  }
  return counts.connectedCount > 0 ? 'app_missing' : 'not_paired';
}
