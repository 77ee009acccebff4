import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NodeCounts = {
  /** Reachable watches, with or without the watch app. */
  connectedCount: number;
  /** Paired watches with the watch app, reachable or not. */
  installedCount: number;
  /** Reachable watches with the watch app. */
  reachableInstalledCount: number;
};

export type DataItem = {
  uri: string;
  path: string;
  payload: string;
};

/** Every other method rejects when `isApiAvailable` resolves with false. */
export interface Spec extends TurboModule {
  isApiAvailable(): Promise<boolean>;
  getNodeCounts(): Promise<NodeCounts>;
  /** Lists the app's data items from all nodes, this phone included. */
  listDataItems(): Promise<DataItem[]>;
  putDataItem(path: string, payload: string): Promise<void>;
  deleteDataItem(uri: string): Promise<void>;
  /** Emitted after the first `getNodeCounts` call. */
  readonly onNodesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WristpointWatch');
