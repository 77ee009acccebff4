import type {CrashReporter} from '../../services/CrashReporter';

/** Tracks work that no caller awaits, so that a headless task can outlast it. */
export interface BackgroundTasks {
  /** A rejection of `task` is reported, not thrown. */
  trackTask(task: Promise<unknown>): void;
  /** Resolves once no task is pending, including tasks that start meanwhile. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(
  crashReporter: CrashReporter,
): BackgroundTasks {
  const pendingTasks = new Set<Promise<unknown>>();

  return {
    trackTask(task) {
      const trackedTask = task
        .catch(error => crashReporter.reportError(error))
        .finally(() => pendingTasks.delete(trackedTask));
      pendingTasks.add(trackedTask);
    },
    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await Promise.all(pendingTasks);
      }
    },
  };
}
