import type {NetworkMonitor} from '../../src/services/NetworkMonitor';
import {createEmitter} from './emitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const connectivityEvents = createEmitter<[boolean]>();
  let isCurrentlyOnline = true;

  return {
    addConnectivityListener(listener) {
      listener(isCurrentlyOnline);
      return connectivityEvents.addListener(listener);
    },
    isOnline: () => isCurrentlyOnline,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      connectivityEvents.emitEvent(isOnline);
    },
  };
}
