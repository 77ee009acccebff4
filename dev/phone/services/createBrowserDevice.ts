import type {JSX} from 'react';

import {version} from '../../../package.json';
import type {KeyValueStorage} from '../../../src/services/KeyValueStorage';
import type {WidgetSize} from '../../../src/services/WidgetHost';
import type {DeviceStorage} from '../../common/deviceStorage';
import {createObservable, type Observable} from '../../common/observable';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from '../../services/fakeAppLifecycle';
import {
  createFakeBackButton,
  type FakeBackButton,
} from '../../services/fakeBackButton';
import {createFakeDeepLinks} from '../../services/fakeDeepLinks';
import type {FakeServices} from '../../services/fakeServices';
import {createFakeTokenStore} from '../../services/fakeTokenStore';
import type {WatchDevice} from '../../watch/watchDevice';
import {type ConditionStore, createConditionStore} from '../conditions';
import type {LaunchOptions} from '../launchOptions';
import {
  createSystemUiState,
  type SystemUiState,
} from '../system-ui/systemUiState';
import {createBrowserBilling} from './browserBilling';
import {openBrowserDatabase} from './browserDatabase';
import {createBrowserFiles} from './browserFiles';
import {createBrowserNetwork} from './browserNetwork';
import {createBrowserOutputs} from './browserOutputs';
import {pairWatch} from './pairWatch';

export type WidgetRenderer = (size: WidgetSize) => JSX.Element;

/** Everything that stands in for an Android phone and its paired watch. */
export interface BrowserDevice {
  services: FakeServices;
  conditions: ConditionStore;
  systemUi: SystemUiState;
  watch: WatchDevice;
  /** The app's last widget update, or null before the first. */
  widgetRenderer: Observable<WidgetRenderer | null>;
}

export function createBrowserDevice(
  storage: DeviceStorage,
  {language, link}: LaunchOptions,
): BrowserDevice {
  const conditions = createConditionStore(storage);
  const systemUi = createSystemUiState();
  const keyValueStorage = adaptDeviceStorage(storage);
  const widgetRenderer = createObservable<WidgetRenderer | null>(null);
  const {watch, wearableClient} = pairWatch(storage, conditions);

  const services: FakeServices = {
    ...createBrowserFiles(systemUi),
    ...createBrowserNetwork(conditions),
    ...createBrowserOutputs(systemUi),
    config: {appVersion: version, backendUrl: import.meta.env.BACKEND_URL},
    openDatabase: () => openBrowserDatabase(storage, conditions),
    appLifecycle: createPageLifecycle(),
    backButton: createEscapeKeyBackButton(),
    billing: createBrowserBilling(conditions),
    crashReporter: {reportError: error => console.error(error)},
    deepLinks: createFakeDeepLinks(link),
    deviceLocale: {
      getLanguage: () =>
        language ?? (navigator.language.startsWith('es') ? 'es' : 'en'),
    },
    foregroundService: {startService: async () => true, async stopService() {}},
    keyValueStorage,
    screenWakeLock: {setKeepScreenOn() {}},
    tokenStore: createFakeTokenStore(keyValueStorage),
    wearableClient,
    widgetHost: {
      updateWidgets: async renderWidget =>
        widgetRenderer.setValue(renderWidget),
      async requestPinWidget() {
        systemUi.showToast('widgets', 'Android offers to add the widget');
        return true;
      },
    },
  };
  return {services, conditions, systemUi, watch, widgetRenderer};
}

function adaptDeviceStorage(storage: DeviceStorage): KeyValueStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}

/** Listens in the capture phase, because a focused TextInput stops key events. */
function createEscapeKeyBackButton(): FakeBackButton {
  const backButton = createFakeBackButton();
  document.addEventListener(
    'keydown',
    event => event.key === 'Escape' && backButton.pressBack(),
    {capture: true},
  );
  return backButton;
}

/** The app resumes whenever its page becomes visible. */
function createPageLifecycle(): FakeAppLifecycle {
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      appLifecycle.resumeApp();
    }
  });
  return appLifecycle;
}
