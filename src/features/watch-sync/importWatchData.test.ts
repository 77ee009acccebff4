import {createSnapshot, getOutboxItemPath} from '@wristpoint/domain';
import {
  applyTestAction,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {listAllResults} from '../../data/sqlite/historyRepository';
import {failStatements} from '../../testing/databaseFaults';
import {createPastMatchOverrides} from '../../testing/testResults';
import {
  createTestRuntime,
  createTestServices,
  startTestRuntime,
} from '../../testing/testRuntime';
import {selectLatestMatch} from '../matches/latestMatchesSlice';
import {runWatchDataTask} from '../runtime/headlessTasks';

const WON_MATCH = playTestMatch(STRAIGHT_SETS_WIN_POINTS);
const WON_SNAPSHOT = createSnapshot(WON_MATCH);
const OUTBOX_PATH = getOutboxItemPath(WON_MATCH.matchId, WON_MATCH.seq);

async function listItemPaths(runtime) {
  const items = await runtime.services.wearableClient.listDataItems();
  return items.map(item => item.path);
}

it('mirrors a running match from a message alone', async () => {
  const runtime = await startTestRuntime();

  runtime.services.wearableClient.sendMessage(
    JSON.stringify(createSnapshot(playTestMatch('AAB'))),
  );
  await runtime.waitUntilIdle();

  expect(selectLatestMatch(runtime.store.getState(), 'watch')).toMatchObject({
    pointWinners: 'AAB',
  });
});

it('stores a result while the app is closed', async () => {
  const runtime = await createTestRuntime();
  runtime.services.wearableClient.sendSnapshot(WON_SNAPSHOT);

  await runWatchDataTask(runtime);

  expect(await listAllResults(runtime.database)).toMatchObject([{winner: 'A'}]);
});

it('imports pending items on start', async () => {
  const services = await createTestServices();
  services.wearableClient.sendSnapshot(WON_SNAPSHOT);

  const runtime = await startTestRuntime({services});

  expect(await listAllResults(runtime.database)).toHaveLength(1);
});

it('imports pending items on resume', async () => {
  const runtime = await startTestRuntime();
  runtime.services.wearableClient.putDataItem(
    OUTBOX_PATH,
    JSON.stringify(WON_SNAPSHOT),
  );

  runtime.services.appLifecycle.resumeApp();
  await runtime.waitUntilIdle();

  expect(await listAllResults(runtime.database)).toHaveLength(1);
});

it('stores 50 matches that finished offline once each after reconnecting', async () => {
  const runtime = await startTestRuntime();
  const {wearableClient} = runtime.services;
  wearableClient.setConnectionState('disconnected');
  for (let number = 1; number <= 50; number++) {
    const match = playTestMatch(
      STRAIGHT_SETS_WIN_POINTS,
      createPastMatchOverrides(number),
    );
    wearableClient.sendSnapshot(createSnapshot(match));
  }

  wearableClient.setConnectionState('connected');
  await runWatchDataTask(runtime);

  expect(await listAllResults(runtime.database)).toHaveLength(50);
});

it('removes a delivered result from the history when undo reopens it', async () => {
  const runtime = await startTestRuntime();
  await runtime.sendFromWatch(WON_MATCH);

  await runtime.sendFromWatch(applyTestAction(WON_MATCH, 'undo'));

  expect(await listAllResults(runtime.database)).toEqual([]);
});

describe('acknowledgement', () => {
  it('deletes the outbox item and keeps the live item', async () => {
    const runtime = await startTestRuntime();

    await runtime.sendFromWatch(WON_MATCH);

    expect(await listItemPaths(runtime)).toEqual(['/live']);
  });

  it('keeps the outbox item when the commit fails', async () => {
    const runtime = await startTestRuntime();
    await failStatements(runtime.services);

    await runtime.sendFromWatch(WON_MATCH);

    expect(await listItemPaths(runtime)).toContain(OUTBOX_PATH);
  });
});

describe.each([
  ['truncated JSON', JSON.stringify(WON_SNAPSHOT).slice(0, -1), 'invalid JSON'],
  [
    'a payload over 100 KB',
    JSON.stringify({...WON_SNAPSHOT, padding: 'x'.repeat(100_000)}),
    'limit is 100000',
  ],
  [
    'a newer protocol',
    JSON.stringify({...WON_SNAPSHOT, protocolVersion: 2}),
    'protocolVersion is 2',
  ],
])('an outbox item with %s', (_description, payload, expectedDetail) => {
  let runtime;

  beforeEach(async () => {
    runtime = await startTestRuntime();
    runtime.services.wearableClient.putDataItem(OUTBOX_PATH, payload);
    await runWatchDataTask(runtime);
  });

  it('stores nothing', async () => {
    expect(await listAllResults(runtime.database)).toEqual([]);
  });

  it('is not acknowledged', async () => {
    expect(await listItemPaths(runtime)).toEqual([OUTBOX_PATH]);
  });

  it('is reported once', async () => {
    await runWatchDataTask(runtime);

    expect(runtime.services.crashReporter.reportError.mock.calls).toMatchObject(
      [[{message: expect.stringContaining(expectedDetail)}]],
    );
  });
});
