import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  OTHER_EMAIL,
  type SharedMatch,
  shareMatch,
  startTestBackend,
  type TestBackend,
} from '../testing';

let backend: TestBackend;
let match: SharedMatch;

beforeEach(async () => {
  backend = await startTestBackend();
  match = await shareMatch(backend);
});

afterEach(() => backend.stopBackend());

describe('GET /spectator/:code/events', () => {
  it('sends the current view first', async () => {
    await match.publishState({seq: 7});
    const response = await backend.client.get(match.path);

    const viewer = await backend.followMatch(match.code);

    expect(viewer.firstEvent).toEqual({type: 'message', view: response.body});
  });
});

describe('an open event stream', () => {
  let viewer: Awaited<ReturnType<TestBackend['followMatch']>>;

  beforeEach(async () => {
    await match.publishState({seq: 5});
    viewer = await backend.followMatch(match.code);
  });

  async function readState() {
    const {view} = await viewer.readEvent();
    return view.state;
  }

  it('receives a new state', async () => {
    await match.publishState({seq: 6});

    expect(await readState()).toMatchObject({seq: 6});
  });

  it('receives a state larger than a PostgreSQL notification', async () => {
    const pointLog = {
      pointWinners: 'AB'.repeat(2500),
      serverChangeGameIndexes: Array(1000).fill(1000),
    };

    await match.publishState({seq: 6, ...pointLog});

    expect(await readState()).toMatchObject(pointLog);
  });

  it('receives no event for a stale state', async () => {
    await match.publishState({seq: 4});
    await match.publishState({seq: 6});

    expect(await readState()).toMatchObject({seq: 6});
  });

  it('receives no event for another match', async () => {
    const otherMatch = await shareMatch(backend, OTHER_EMAIL);

    await otherMatch.publishState({seq: 40});
    await match.publishState({seq: 6});

    expect(await readState()).toMatchObject({seq: 6});
  });

  it('is unaffected by a viewer that joins and leaves', async () => {
    const otherViewer = await backend.followMatch(match.code);
    otherViewer.closeStream();

    await match.publishState({seq: 6});

    expect(await readState()).toMatchObject({seq: 6});
  });

  it('stays open after the match ends, so that it can be reopened', async () => {
    await match.publishState({seq: 6, status: 'completed'});
    await readState();

    await match.publishState({seq: 7, status: 'in_progress'});

    expect(await readState()).toMatchObject({status: 'in_progress'});
  });

  it('receives the state after a failed database read', async () => {
    const sessions = backend.dataStore.spectatorSessions;
    const state = {...viewer.firstEvent.view.state, seq: 6};
    jest
      .spyOn(sessions, 'findActiveSession')
      .mockRejectedValueOnce(new Error('Connection terminated'));

    await sessions.updateStateIfNewer(match.code, state, new Date());

    expect(await readState()).toMatchObject({seq: 6});
  });

  function expireSession() {
    advanceClock(12 * MS_PER_HOUR);
    return backend.dataStore.deleteExpiredRows(new Date());
  }

  it.each([
    ['a stop', () => match.player.delete(match.path)],
    ['a discard', () => match.publishState({seq: 6, status: 'discarded'})],
    ['expiry', expireSession],
  ])('ends with a stopped event after %s', async (_title, endSession) => {
    await endSession();

    expect([await viewer.readEvent(), await viewer.readEvent()]).toEqual([
      {type: 'stopped'},
      {type: 'disconnected'},
    ]);
  });
});
