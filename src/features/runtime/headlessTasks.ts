// The tasks that Android starts, possibly with no activity.
import {refreshWidget} from '../../widget/refreshWidget';
import {waitUntilSharingStops} from '../spectator/waitUntilSharingStops';
import {syncWithWatch} from '../watch-sync/syncWithWatch';
import type {AppRuntime} from './appRuntime';

/** Runs after the watch has written a data item. */
export function runWatchDataTask(runtime: AppRuntime): Promise<void> {
  return runHeadlessTask(runtime, () =>
    runtime.store.dispatch(syncWithWatch()),
  );
}

/** Runs when the launcher adds, resizes or updates the widget. */
export function runWidgetTask(runtime: AppRuntime): Promise<void> {
  return runHeadlessTask(runtime, () =>
    runtime.store.dispatch(refreshWidget()),
  );
}

/** Runs in the foreground service. JavaScript timers fire on a locked phone only during a task. */
export function runSpectatorShareTask(runtime: AppRuntime): Promise<void> {
  return runHeadlessTask(runtime, () => waitUntilSharingStops(runtime.store));
}

/** Never rejects, because React Native keeps a rejected task running until its timeout. */
async function runHeadlessTask(
  runtime: AppRuntime,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await runtime.ensureStarted();
    await task();
  } catch (error) {
    runtime.services.crashReporter.reportError(error);
  }
  await runtime.waitUntilIdle();
}
