import {discardMatch, endMatchEarly, undoLastAction} from '@wristpoint/domain';
import {createTestRecord, playTestMatch} from '@wristpoint/domain/testing';

import {failQueries} from '../../testing/databaseFaults';
import {startTestRuntime} from '../../testing/testRuntime';
import {endWatchMatch} from '../watch-sync/saveWatchMatches';
import {selectIsMatchShared, shareStopRequested} from './sharingSlice';
import {setUpTestBackend} from './testing/testBackend';
import {
  advanceRuntimeTime,
  shareLatestMatch,
  startSharingRuntime,
  terminateRuntime,
} from './testing/testPlayer';

const TWELVE_HOURS_MS = 43_200_000;

const backend = setUpTestBackend();
const runningMatch = playTestMatch('A');

let runtime;
let code;

beforeEach(async () => {
  ({runtime, code} = await startSharingRuntime(backend, runningMatch));
});

function isMatchShared() {
  return selectIsMatchShared(runtime.store.getState(), runningMatch.matchId);
}

async function requestStop() {
  runtime.store.dispatch(shareStopRequested({code}));
  await runtime.waitUntilIdle();
}

describe('when the match ends', () => {
  const endedMatch = endMatchEarly(
    runningMatch,
    {status: 'abandoned'},
    runningMatch.changedAtMs,
  );

  it.each([
    [59_999, true],
    [60_000, false],
  ])(
    '%i ms after the final state, sharing is active: %s',
    async (elapsedMs, expectedIsShared) => {
      await runtime.sendFromWatch(endedMatch);

      await advanceRuntimeTime(runtime, elapsedMs);

      expect(isMatchShared()).toBe(expectedIsShared);
    },
  );

  it('leaves the final score readable after the undo window', async () => {
    await runtime.sendFromWatch(endedMatch);

    await advanceRuntimeTime(runtime, 60_000);

    expect((await backend.getView(code)).state.status).toBe('abandoned');
  });

  it('deletes the session on a stop after the undo window', async () => {
    await runtime.sendFromWatch(endedMatch);
    await advanceRuntimeTime(runtime, 60_000);

    await requestStop();

    expect(await backend.getView(code)).toBeNull();
  });

  it('publishes a reopening that arrives after the undo window', async () => {
    await runtime.sendFromWatch(endedMatch);
    await advanceRuntimeTime(runtime, 60_000);

    await runtime.sendFromWatch(
      undoLastAction(endedMatch, endedMatch.changedAtMs),
    );

    expect((await backend.getView(code)).state.status).toBe('in_progress');
  });

  it('keeps sharing a match that is reopened', async () => {
    await runtime.sendFromWatch(endedMatch);
    await advanceRuntimeTime(runtime, 30_000);

    await runtime.sendFromWatch(
      undoLastAction(endedMatch, endedMatch.changedAtMs),
    );
    await advanceRuntimeTime(runtime, 60_000);

    expect(isMatchShared()).toBe(true);
    expect((await backend.getView(code)).state.status).toBe('in_progress');
  });

  it('keeps sharing past the undo window until the final state is delivered', async () => {
    runtime.services.networkMonitor.setOnline(false);
    await runtime.sendFromWatch(endedMatch);

    await advanceRuntimeTime(runtime, 120_000);

    expect(isMatchShared()).toBe(true);
  });

  it('publishes an ending from the phone, which has an unchanged seq', async () => {
    await runtime.store.dispatch(
      endWatchMatch(createTestRecord(runningMatch), {status: 'time_expired'}),
    );
    await runtime.waitUntilIdle();

    expect((await backend.getView(code)).state.status).toBe('time_expired');
  });

  it('deletes the session of a discarded match', async () => {
    await runtime.sendFromWatch(discardMatch(runningMatch, Date.now()));

    expect(await backend.getView(code)).toBeNull();
  });
});

describe('when the user stops sharing', () => {
  it('deletes the session', async () => {
    await requestStop();

    expect(await backend.getView(code)).toBeNull();
  });

  it('deletes the session when the database cannot be read', async () => {
    await failQueries(runtime.services);

    await requestStop();

    expect(await backend.getView(code)).toBeNull();
  });

  it('counts the match as not shared while the stop is unconfirmed', async () => {
    runtime.services.networkMonitor.setOnline(false);

    await requestStop();

    expect(isMatchShared()).toBe(false);
  });

  it('sends an offline stop on reconnecting', async () => {
    runtime.services.networkMonitor.setOnline(false);
    await requestStop();

    runtime.services.networkMonitor.setOnline(true);
    await runtime.waitUntilIdle();

    expect(await backend.getView(code)).toBeNull();
  });

  it('sends an offline stop after a restart', async () => {
    runtime.services.networkMonitor.setOnline(false);
    await requestStop();

    await startTestRuntime({
      services: await terminateRuntime(runtime, backend),
    });

    expect(await backend.getView(code)).toBeNull();
  });

  it('replaces the code when sharing restarts before the stop is confirmed', async () => {
    jest
      .spyOn(runtime.services.httpClient, 'request')
      .mockResolvedValueOnce({status: 503});
    await requestStop();

    const newCode = await shareLatestMatch(runtime, 'watch');

    expect(await backend.getView(code)).toBeNull();
    expect((await backend.getView(newCode)).state.pointWinners).toBe('A');
  });
});

describe('when the session expires', () => {
  it('stops after 12 hours', async () => {
    await advanceRuntimeTime(runtime, TWELVE_HOURS_MS);

    expect(isMatchShared()).toBe(false);
  });

  it('stops on a 404', async () => {
    await backend.expireCodes();

    await runtime.sendFromWatch(playTestMatch('AB'));

    expect(isMatchShared()).toBe(false);
  });
});
