import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with false when Android refuses a start from the background. */
  startService(title: string, text: string, stopAtMs: number): Promise<boolean>;
  stopService(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'WristpointForegroundService',
);
