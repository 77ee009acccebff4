import {countStatuses, type SharedMatch, shareMatch} from './testing';
import {freezeClock} from './testing/clock';
import {createPostgresTestDatabase} from './testing/createTestDatabase';
import {
  startTestInstance,
  type TestInstance,
} from './testing/startTestInstance';

let database: Awaited<ReturnType<typeof createPostgresTestDatabase>>;
let playerInstance: TestInstance;
let viewerInstance: TestInstance;
let match: SharedMatch;
let viewer: Awaited<ReturnType<TestInstance['followMatch']>>;

beforeEach(async () => {
  freezeClock();
  database = await createPostgresTestDatabase();
  // Both start on an empty database, so they also compete for the migrations.
  [playerInstance, viewerInstance] = await Promise.all([
    startTestInstance(database),
    startTestInstance(database),
  ]);
  match = await shareMatch(playerInstance);
  viewer = await viewerInstance.followMatch(match.code);
});

afterEach(async () => {
  viewer.closeStream();
  await Promise.all([
    playerInstance.stopInstance(),
    viewerInstance.stopInstance(),
  ]);
  await database.dropDatabase();
});

it('delivers a state to a viewer on another instance', async () => {
  await match.publishState({seq: 2});

  expect(await viewer.readEvent()).toMatchObject({view: {state: {seq: 2}}});
});

it('tells a viewer on another instance that sharing stopped', async () => {
  await match.player.delete(match.path);

  expect(await viewer.readEvent()).toEqual({type: 'stopped'});
});

it('shares rate limits between instances', async () => {
  await countStatuses(30, () => playerInstance.client.get('/spectator/ZZZZZZ'));

  const response = await viewerInstance.client.get('/spectator/ZZZZZZ');

  expect(response.status).toBe(429);
});

it('sends a viewer the state that it missed during a restart', async () => {
  const port = Number(new URL(viewerInstance.url).port);
  await viewerInstance.stopInstance();
  await match.publishState({seq: 2});
  expect(await viewer.readEvent()).toEqual({type: 'disconnected'});

  viewerInstance = await startTestInstance(database, {port});
  jest.advanceTimersByTime(1000);

  expect(await viewer.readEvent()).toMatchObject({view: {state: {seq: 2}}});
});

describe('after the database connections are terminated', () => {
  beforeEach(async () => {
    // The trigger is disabled for this update, so that its notification is certain to be lost.
    await database.runQuery(`
      ALTER TABLE spectator_sessions DISABLE TRIGGER spectator_session_changed;
      UPDATE spectator_sessions SET side_a_name = 'Eva', version = version + 1;
      ALTER TABLE spectator_sessions ENABLE TRIGGER spectator_session_changed;
    `);
    await database.runQuery(`
      SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    `);
  });

  it('sends the viewer the change that it missed', async () => {
    expect(await viewer.readEvent()).toMatchObject({view: {sideAName: 'Eva'}});
  });

  it('delivers later states', async () => {
    await viewer.readEvent();

    await match.publishState({seq: 3});

    expect(await viewer.readEvent()).toMatchObject({view: {state: {seq: 3}}});
  });
});
