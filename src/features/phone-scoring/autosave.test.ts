import {listLatestResults} from '../../data/sqlite/historyRepository';
import {findLatestMatch} from '../../data/sqlite/matchRepository';
import {failStatements} from '../../testing/databaseFaults';
import {
  createRestartServices,
  startTestRuntime,
} from '../../testing/testRuntime';
import {
  changePhoneServer,
  discardPhoneMatch,
  togglePhoneSuperTiebreak,
} from './phoneMatchActions';
import {selectPhoneMatch} from './phoneScoringSlice';
import {playPhoneMatch, scorePhonePoints} from './testing/playPhoneMatch';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime();
  await playPhoneMatch(runtime, 'A');
});

async function getStoredPoints() {
  return (await findLatestMatch(runtime.database, 'phone')).pointWinners;
}

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await runtime.waitUntilIdle();
}

describe('after a restart', () => {
  async function getMatchAfterRestart() {
    const {store} = await startTestRuntime({
      services: await createRestartServices(runtime),
    });
    return selectPhoneMatch(store.getState());
  }

  it('restores the match with its corrections', async () => {
    runtime.store.dispatch(changePhoneServer());
    runtime.store.dispatch(togglePhoneSuperTiebreak());

    expect(await getMatchAfterRestart()).toMatchObject({
      seq: 3,
      pointWinners: 'A',
      serverChangeGameIndexes: [0],
      format: {finalSet: 'super10'},
    });
  });

  it('restores no discarded match', async () => {
    runtime.store.dispatch(discardPhoneMatch());

    expect(await getMatchAfterRestart()).toBeNull();
  });
});

it('rolls the record back when only the autosave row fails', async () => {
  await failStatements(runtime.services, /^insert into "phone_autosave"/);

  await scorePhonePoints(runtime, 'B');

  expect(await getStoredPoints()).toBe('A');
});

describe('after a failed save', () => {
  let failureSpy;

  beforeEach(async () => {
    failureSpy = await failStatements(runtime.services);
    await scorePhonePoints(runtime, 'B');
  });

  it('saves the missing point with the next one', async () => {
    failureSpy.mockRestore();

    await scorePhonePoints(runtime, 'A');

    expect(await getStoredPoints()).toBe('ABA');
  });

  it('retries every 5 s', async () => {
    await advanceTime(10_000);
    failureSpy.mockRestore();

    await advanceTime(5_000);

    expect(await getStoredPoints()).toBe('AB');
  });

  it('stops retrying once a save succeeds', async () => {
    failureSpy.mockRestore();
    await advanceTime(5_000);
    const runTransaction = jest.spyOn(runtime.database, 'runTransaction');

    await advanceTime(60_000);

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('reports consecutive failures once', async () => {
    await scorePhonePoints(runtime, 'AB');
    await advanceTime(10_000);

    expect(runtime.services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  it('keeps the unsaved match when a new one replaces it', async () => {
    await playPhoneMatch(runtime, 'BB');
    failureSpy.mockRestore();

    await advanceTime(5_000);

    expect(await listLatestResults(runtime.database, 10)).toMatchObject([
      {status: 'abandoned', pointWinners: 'AB'},
    ]);
  });
});
