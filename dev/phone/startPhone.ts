import {createAppRuntime} from '../../src/features/runtime/appRuntime';
import {
  runWatchDataTask,
  runWidgetTask,
} from '../../src/features/runtime/headlessTasks';
import {languageChanged} from '../../src/features/settings/settingsSlice';
import {createDeviceStorage} from '../common/deviceStorage';
import type {LaunchOptions} from './launchOptions';
import {createPhoneHandle, type PhoneHandle} from './phoneHandle';
import {seedScenario} from './seedScenario';
import {createBrowserDevice} from './services/createBrowserDevice';

/** Creates the app's runtime on a browser device, and starts its headless tasks as Android does. */
export async function startPhone(options: LaunchOptions): Promise<PhoneHandle> {
  const {deviceName, scenario, language} = options;
  const storage = createDeviceStorage(deviceName);
  if (scenario !== null) {
    storage.removeAllItems();
  }

  const device = createBrowserDevice(storage, options);
  const runtime = createAppRuntime(device.services);
  const phone = createPhoneHandle(device, runtime);

  // Rehydration would overwrite whatever is dispatched before it.
  await runtime.waitUntilIdle();
  if (language !== null) {
    runtime.store.dispatch(languageChanged(language));
  }
  if (scenario !== null) {
    await seedScenario(phone, scenario);
  }

  device.services.wearableClient.addDataListener(() =>
    runWatchDataTask(runtime),
  );
  void runWidgetTask(runtime);
  return phone;
}
