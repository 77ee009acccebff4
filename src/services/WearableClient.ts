import type {Unsubscribe} from './Unsubscribe';

/**
 * - `connected`: a watch with Wristpoint is reachable.
 * - `disconnected`: a paired watch has Wristpoint but is unreachable.
 * - `app_missing`: a watch is reachable but lacks Wristpoint.
 * - `not_paired`: the Wear API knows no watch.
 * - `api_unavailable`: this phone has no Wear API.
 */
export type WatchConnectionState =
  | 'connected'
  | 'disconnected'
  | 'app_missing'
  | 'not_paired'
  | 'api_unavailable';

export interface WatchDataItem {
  uri: string;
  path: string;
  /** Unvalidated MatchSnapshot JSON. */
  payload: string;
}

/** The phone's end of the Wear OS Data Layer. */
export interface WearableClient {
  getConnectionState(): Promise<WatchConnectionState>;
  /** `listener` is called whenever `getConnectionState` may have a new result. */
  addConnectionListener(listener: () => void): Unsubscribe;
  /** Messages are fast but best effort. `payload` is unvalidated MatchSnapshot JSON. */
  addMessageListener(listener: (payload: string) => void): Unsubscribe;
  /** Lists the data items that the watch wrote: `/live` and `/match/...`. */
  listDataItems(): Promise<WatchDataItem[]>;
  deleteDataItem(uri: string): Promise<void>;
  /** Writes WatchSettings JSON to the `/settings` data item. */
  putSettings(payload: string): Promise<void>;
}
