import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {App} from './App';
import {createAppRuntime} from './features/runtime/appRuntime';
import {
  runSpectatorShareTask,
  runWatchDataTask,
  runWidgetTask,
} from './features/runtime/headlessTasks';
import type {AppServices} from './services/AppServices';
import {registerWidgetTask} from './services/native/registerWidgetTask';

/** Registers the root component and the headless tasks under the names that `android/` uses. */
export function registerApp(services: AppServices): void {
  const runtime = createAppRuntime(services);

  function Root(): ReactElement {
    return <App runtime={runtime} initialMetrics={initialWindowMetrics} />;
  }

  AppRegistry.registerComponent('Wristpoint', () => Root);
  AppRegistry.registerHeadlessTask(
    'WatchDataTask',
    () => () => runWatchDataTask(runtime),
  );
  AppRegistry.registerHeadlessTask(
    'SpectatorShareTask',
    () => () => runSpectatorShareTask(runtime),
  );
  registerWidgetTask(() => runWidgetTask(runtime));
}
