import {
  createTestMatchId,
  createTestRecord,
  playTestMatch,
} from '@wristpoint/domain/testing';
import {undoLastAction} from '@wristpoint/domain';

import {startTestRuntime} from '../../testing/testRuntime';
import {selectIsSignedIn} from '../account/accountSlice';
import {userNameChanged} from '../settings/settingsSlice';
import {saveWatchMatches} from '../watch-sync/saveWatchMatches';
import {selectIsSharingPaused, selectShares} from './sharingSlice';
import {setUpTestBackend} from './testing/testBackend';
import {
  advanceRuntimeTime,
  shareLatestMatch,
  signInRuntime,
  startSharingRuntime,
  storeWatchMatch,
  terminateRuntime,
} from './testing/testPlayer';

const backend = setUpTestBackend();

let runtime;
let code;

beforeEach(async () => {
  ({runtime, code} = await startSharingRuntime(backend, playTestMatch('A')));
});

async function getPublishedPoints(shareCode = code) {
  const view = await backend.getView(shareCode);
  return view.state.pointWinners;
}

describe('while online', () => {
  it('publishes the current score when sharing starts', async () => {
    expect(await getPublishedPoints()).toBe('A');
  });

  it('publishes a point before the headless task ends', async () => {
    await runtime.sendFromWatch(playTestMatch('AB'));

    expect(await getPublishedPoints()).toBe('AB');
  });

  it('publishes an undo', async () => {
    await runtime.sendFromWatch(undoLastAction(playTestMatch('A'), Date.now()));

    expect(await getPublishedPoints()).toBe('');
  });

  it('sends no second state within one second', async () => {
    await runtime.sendFromWatch(playTestMatch('AB'));
    const request = jest.spyOn(runtime.services.httpClient, 'request');

    await storeWatchMatch(runtime, playTestMatch('ABB'));
    await jest.advanceTimersByTimeAsync(999);

    expect(request).not.toHaveBeenCalled();
  });

  it('sends only the last state of a burst, as a background task', async () => {
    await runtime.sendFromWatch(playTestMatch('AB'));
    const request = jest.spyOn(runtime.services.httpClient, 'request');
    await storeWatchMatch(runtime, playTestMatch('ABB'));
    await storeWatchMatch(runtime, playTestMatch('ABBA'));

    await Promise.all([
      runtime.waitUntilIdle(),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(request).toHaveBeenCalledTimes(1);
    expect(await getPublishedPoints()).toBe('ABBA');
  });

  it('publishes a watch match and a phone match under separate codes', async () => {
    const overrides = {matchId: createTestMatchId(2)};
    const savePhoneMatch = points =>
      runtime.store.dispatch(
        saveWatchMatches([
          createTestRecord(playTestMatch(points, overrides), {source: 'phone'}),
        ]),
      );
    await savePhoneMatch('B');
    const phoneCode = await shareLatestMatch(runtime, 'phone');

    await savePhoneMatch('BB');
    await runtime.sendFromWatch(playTestMatch('AA'));

    expect(await getPublishedPoints(code)).toBe('AA');
    expect(await getPublishedPoints(phoneCode)).toBe('BB');
  });

  it('publishes a changed user name under the same code', async () => {
    runtime.store.dispatch(userNameChanged('Alex'));
    await runtime.waitUntilIdle();

    expect(await backend.getView(code)).toMatchObject({sideAName: 'Alex'});
  });
});

describe('after a failed request', () => {
  async function scorePointOffline() {
    runtime.services.networkMonitor.setOnline(false);
    await runtime.sendFromWatch(playTestMatch('AB'));
  }

  it('lets the headless task end while a retry is scheduled', async () => {
    await scorePointOffline();

    expect(selectShares(runtime.store.getState())).toMatchObject([
      {isRetrying: true},
    ]);
  });

  it('publishes the latest state on reconnecting', async () => {
    await scorePointOffline();
    await advanceRuntimeTime(runtime, 1000);
    await advanceRuntimeTime(runtime, 1000);

    runtime.services.networkMonitor.setOnline(true);
    await runtime.waitUntilIdle();

    expect(await getPublishedPoints()).toBe('AB');
  });

  it('publishes the latest state after a restart', async () => {
    await scorePointOffline();

    await startTestRuntime({
      services: await terminateRuntime(runtime, backend),
    });

    expect(await getPublishedPoints()).toBe('AB');
  });

  it('retries one second after a server error', async () => {
    jest
      .spyOn(runtime.services.httpClient, 'request')
      .mockResolvedValueOnce({status: 503});
    await runtime.sendFromWatch(playTestMatch('AB'));

    await advanceRuntimeTime(runtime, 1000);

    expect(await getPublishedPoints()).toBe('AB');
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await backend.revokeToken(runtime.services);
    await runtime.sendFromWatch(playTestMatch('AB'));
    await advanceRuntimeTime(runtime, 1000);
  });

  it('pauses sharing until the user signs in', () => {
    const state = runtime.store.getState();

    expect(selectIsSignedIn(state)).toBe(false);
    expect(selectIsSharingPaused(state)).toBe(true);
  });

  it('continues under the same code after sign-in', async () => {
    await signInRuntime(runtime, backend);

    expect(await getPublishedPoints()).toBe('AB');
  });

  it('removes the share when another account signs in', async () => {
    await signInRuntime(runtime, backend, 'marta@example.com');

    expect(selectShares(runtime.store.getState())).toEqual([]);
  });
});
