import {
  createSnapshot,
  type MatchRecord,
  type MatchState,
} from '@wristpoint/domain';

import {DEV_PURCHASE_TOKEN} from '../../dev/backend/devPurchaseToken';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/services/fakeServices';
import {openSqlJsDatabase} from '../../dev/services/sqlJsDatabase';
import {upsertWatchMatches} from '../data/sqlite/matchRepository';
import {entitlementGranted} from '../features/premium/premiumSlice';
import {
  type AppRuntime,
  createAppRuntime,
} from '../features/runtime/appRuntime';
import {runWatchDataTask} from '../features/runtime/headlessTasks';

export interface TestRuntimeOptions {
  /** Pass prepared services to spy on them from the start, or to restart the app on its data. */
  services?: FakeServices;
  /** Stored before the app starts. */
  records?: MatchRecord[];
  isPremium?: boolean;
}

export interface TestRuntime extends AppRuntime {
  services: FakeServices;
  /** Sends the snapshot of `match` and waits until the phone has processed it. */
  sendFromWatch(match: MatchState): Promise<void>;
}

/** Returns the stand-ins over an empty database. `crashReporter.reportError` is a Jest mock. */
export async function createTestServices(): Promise<FakeServices> {
  const services = createFakeServices(await openSqlJsDatabase());
  return {...services, crashReporter: {reportError: jest.fn()}};
}

/** Returns new stand-ins with the data that survives the end of `runtime`'s process. */
export async function createRestartServices(
  runtime: TestRuntime,
): Promise<FakeServices> {
  await runtime.waitUntilIdle();
  const {openDatabase, keyValueStorage, billing, crashReporter} =
    runtime.services;
  const services = createFakeServices(await openDatabase(), keyValueStorage);
  Object.assign(services.billing.storeState, billing.storeState);
  return {...services, crashReporter};
}

/** Returns a runtime that has not started its features. */
export async function createTestRuntime(
  options: TestRuntimeOptions = {},
): Promise<TestRuntime> {
  const services = options.services ?? (await createTestServices());
  const runtime = createAppRuntime(services);
  await runtime.waitUntilIdle();

  if (options.records) {
    await upsertWatchMatches(runtime.database, options.records);
  }
  if (options.isPremium) {
    services.billing.storeState.ownership = 'purchased';
    runtime.store.dispatch(
      entitlementGranted({
        purchaseToken: DEV_PURCHASE_TOKEN,
        verifiedAt: new Date().toISOString(),
      }),
    );
  }

  return {
    ...runtime,
    services,
    async sendFromWatch(match) {
      services.wearableClient.sendSnapshot(createSnapshot(match));
      await runWatchDataTask(runtime);
    },
  };
}

/** Starts the app without its screens. */
export async function startTestRuntime(
  options: TestRuntimeOptions = {},
): Promise<TestRuntime> {
  const runtime = await createTestRuntime(options);
  await runtime.ensureStarted();
  await runtime.waitUntilIdle();
  return runtime;
}
