import axios, {AxiosError} from 'axios';

import {version} from '../../package.json';
import type {AppServices} from '../../src/services/AppServices';
import type {KeyValueStorage} from '../../src/services/KeyValueStorage';
import type {SqlDatabase} from '../../src/services/SqlDatabase';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from './fakeAppLifecycle';
import {createFakeBackButton, type FakeBackButton} from './fakeBackButton';
import {createFakeBilling, type FakeBilling} from './fakeBilling';
import {createFakeDeepLinks, type FakeDeepLinks} from './fakeDeepLinks';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './fakeNetworkMonitor';
import {createFakeTokenStore} from './fakeTokenStore';
import {
  createFakeWearableClient,
  type FakeWearableClient,
} from './fakeWearableClient';
import {createInMemoryKeyValueStorage} from './inMemoryKeyValueStorage';

export interface FakeServices extends AppServices {
  appLifecycle: FakeAppLifecycle;
  backButton: FakeBackButton;
  billing: FakeBilling;
  deepLinks: FakeDeepLinks;
  networkMonitor: FakeNetworkMonitor;
  wearableClient: FakeWearableClient;
}

/**
 * Returns the stand-ins that need neither a browser nor a server. The backend is unreachable
 * and the output-only services do nothing: tests spy on them, and the preview replaces them.
 */
export function createFakeServices(
  database: SqlDatabase,
  keyValueStorage: KeyValueStorage = createInMemoryKeyValueStorage(),
): FakeServices {
  return {
    config: {appVersion: version, backendUrl: 'http://127.0.0.1'},
    openDatabase: async () => database,
    appLifecycle: createFakeAppLifecycle(),
    backButton: createFakeBackButton(),
    billing: createFakeBilling(),
    clipboard: {copyText() {}},
    crashReporter: {reportError: error => console.error(error)},
    deepLinks: createFakeDeepLinks(),
    deviceLocale: {getLanguage: () => 'en'},
    documentPicker: {pickDocument: async () => null},
    eventStreamClient: {openStream: () => () => {}},
    fileStore: {writeCacheFile: async fileName => `file:///cache/${fileName}`},
    foregroundService: {startService: async () => true, async stopService() {}},
    haptics: {playCue() {}},
    httpClient: axios.create({adapter: rejectWithNetworkError}),
    keyValueStorage,
    networkMonitor: createFakeNetworkMonitor(),
    screenWakeLock: {setKeepScreenOn() {}},
    shareSheet: {async shareText() {}, async shareFile() {}},
    speech: {async speakText() {}, async stopSpeaking() {}},
    systemSettings: {async openBluetoothSettings() {}},
    tokenStore: createFakeTokenStore(keyValueStorage),
    viewCapture: {captureView: async () => 'file:///cache/capture.png'},
    wearableClient: createFakeWearableClient(),
    widgetHost: {async updateWidgets() {}, requestPinWidget: async () => true},
  };
}

async function rejectWithNetworkError(): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
