import {
  createSnapshot,
  type MatchSource,
  type MatchState,
  PUBLISH_INTERVAL_MS,
} from '@wristpoint/domain';

import {
  createRestartServices,
  createTestServices,
  startTestRuntime,
  type TestRuntime,
} from '../../../testing/testRuntime';
import {requestSignInCode, signIn} from '../../account/signIn';
import {selectLatestMatch} from '../../matches/latestMatchesSlice';
import {importWatchMessage} from '../../watch-sync/importWatchData';
import {selectShares} from '../sharingSlice';
import {startSharing} from '../startSharing';
import type {TestBackend} from './testBackend';

export const TEST_EMAIL = 'alex@example.com';

/** Starts the phone of a premium user who is signed in. */
export async function startSignedInRuntime(backend: TestBackend) {
  const services = backend.connectServices(await createTestServices());
  const runtime = await startTestRuntime({services, isPremium: true});
  await signInRuntime(runtime, backend);
  return runtime;
}

/** Starts a signed-in phone that shares the watch's `match`. */
export async function startSharingRuntime(
  backend: TestBackend,
  match: MatchState,
) {
  const runtime = await startSignedInRuntime(backend);
  await runtime.sendFromWatch(match);
  return {runtime, code: await shareLatestMatch(runtime, 'watch')};
}

export async function signInRuntime(
  runtime: TestRuntime,
  backend: TestBackend,
  email = TEST_EMAIL,
) {
  await runtime.store.dispatch(requestSignInCode(email));
  await runtime.store.dispatch(signIn(email, await backend.getSignInCode()));
  await runtime.waitUntilIdle();
}

/** Resolves with the code once the first state is published and its interval has passed. */
export async function shareLatestMatch(
  runtime: TestRuntime,
  source: MatchSource,
) {
  const {store} = runtime;
  await store.dispatch(
    startSharing(selectLatestMatch(store.getState(), source)),
  );
  await advanceRuntimeTime(runtime, PUBLISH_INTERVAL_MS);
  return selectShares(store.getState()).at(-1).code;
}

/** Pending requests finish first, because the fake clock would time them out. */
export async function advanceRuntimeTime(
  runtime: TestRuntime,
  durationMs: number,
) {
  await runtime.waitUntilIdle();
  jest.advanceTimersByTime(durationMs);
  await runtime.waitUntilIdle();
}

/** Stores a revision of the watch's match without waiting for the publisher. */
export function storeWatchMatch({store}: TestRuntime, match: MatchState) {
  return store.dispatch(
    importWatchMessage(JSON.stringify(createSnapshot(match))),
  );
}

/** Ends the process of `runtime`, and returns connected services over its data. */
export async function terminateRuntime(
  runtime: TestRuntime,
  backend: TestBackend,
) {
  const services = await createRestartServices(runtime);
  jest.clearAllTimers();
  return backend.connectServices(services);
}
