import type {Unsubscribe} from './Unsubscribe';

/** Connectivity is a hint for retries and banners. It never blocks a request. */
export interface NetworkMonitor {
  /** `listener` is called with the current state, then after each change. */
  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
