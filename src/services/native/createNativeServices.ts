import axios from 'axios';
import {watchEvents} from 'react-native-wear-connectivity';
import NativeBilling from '../../specs/NativeBilling';
import NativeBuildConfiguration from '../../specs/NativeBuildConfiguration';
import NativeWatch from '../../specs/NativeWatch';
import type {AppServices} from '../AppServices';
import {appLifecycle} from './appLifecycle';
import {backButton} from './backButton';
import {createBilling} from './billing';
import {clipboard} from './clipboard';
import {startCrashReporter} from './crashReporter';
import {deepLinks} from './deepLinks';
import {deviceLocale} from './deviceLocale';
import {documentPicker} from './documentPicker';
import {createEventStreamClient} from './eventStreamClient';
import {fileStore} from './fileStore';
import {foregroundService} from './foregroundService';
import {haptics} from './haptics';
import {keyValueStorage} from './keyValueStorage';
import {networkMonitor} from './networkMonitor';
import {screenWakeLock} from './screenWakeLock';
import {shareSheet} from './shareSheet';
import {speech} from './speech';
import {openDatabase} from './sqlDatabase';
import {systemSettings} from './systemSettings';
import {tokenStore} from './tokenStore';
import {viewCapture} from './viewCapture';
import {createWearableClient} from './wearableClient';
import {widgetHost} from './widgetHost';

/** Also starts crash reporting, so the entry point calls it once. */
export function createNativeServices(): AppServices {
  const {appVersion, backendUrl, isCrashReportingEnabled} =
    NativeBuildConfiguration.getConstants();
  const crashReporter = startCrashReporter(isCrashReportingEnabled);

  return {
    config: {appVersion, backendUrl},
    openDatabase,
    appLifecycle,
    backButton,
    billing: createBilling(NativeBilling, crashReporter),
    clipboard,
    crashReporter,
    deepLinks,
    deviceLocale,
    documentPicker,
    eventStreamClient: createEventStreamClient(() => new XMLHttpRequest()),
    fileStore,
    foregroundService,
    haptics,
    httpClient: axios.create(),
    keyValueStorage,
    networkMonitor,
    screenWakeLock,
    shareSheet,
    speech,
    systemSettings,
    tokenStore,
    viewCapture,
    wearableClient: createWearableClient(NativeWatch, watchEvents),
    widgetHost,
  };
}
