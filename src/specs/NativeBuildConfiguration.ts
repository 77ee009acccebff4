import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  getConstants(): {
    appVersion: string;
    backendUrl: string;
    isCrashReportingEnabled: boolean;
  };
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'WristpointBuildConfiguration',
);
