import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  countStatuses,
  createTestState,
  OTHER_EMAIL,
  OTHER_MATCH_ID,
  type SharedMatch,
  shareMatch,
  signIn,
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

function putState(changes: object = {}) {
  return match.player.put(match.path).send(createTestState(changes));
}

function getView() {
  return backend.client.get(match.path);
}

describe('PUT /spectator/:code', () => {
  it('stores the state without unknown fields', async () => {
    await putState({notes: 'private'}).expect(204);

    const {body} = await getView();
    expect(body.state).toEqual(createTestState());
  });

  it.each([
    ['a higher seq', {seq: 5}, {seq: 6}],
    ['an ended state at the same seq', {seq: 5}, {seq: 5, status: 'abandoned'}],
    [
      'a reopened match',
      {seq: 5, status: 'completed'},
      {seq: 6, status: 'in_progress'},
    ],
    ['the highest seq', {seq: 5}, {seq: 1_000_000_000, status: 'completed'}],
  ])('replaces the state with %s', async (_title, storedState, nextState) => {
    await match.publishState(storedState);

    await match.publishState(nextState);

    const {body} = await getView();
    expect(body.state).toEqual(createTestState(nextState));
  });

  it.each([
    ['a lower seq', {seq: 5}, {seq: 4}],
    ['a repeated seq', {seq: 0}, {seq: 0, server: 'B'}],
    [
      'a running state at the seq of an ended one',
      {seq: 5, status: 'abandoned'},
      {seq: 5},
    ],
    ['a stale discard', {seq: 5}, {seq: 4, status: 'discarded'}],
  ])('ignores %s', async (_title, storedState, staleState) => {
    await match.publishState(storedState);

    await match.publishState(staleState);

    const {body} = await getView();
    expect(body.state).toEqual(createTestState(storedState));
  });

  it('stops sharing a discarded match', async () => {
    await putState({status: 'discarded'}).expect(204);

    const response = await getView();
    expect(response.status).toBe(404);
  });

  it('returns 400 for the state of another match', async () => {
    const response = await putState({matchId: OTHER_MATCH_ID}).expect(400);

    expect(response.body.error.message).toContain('matchId: expected');
  });

  it('returns 404 to another account', async () => {
    const otherPlayer = await signIn(backend, OTHER_EMAIL);

    const response = await otherPlayer.put(match.path).send(createTestState());

    expect(response.status).toBe(404);
  });

  it('returns 404 after the session expires', async () => {
    advanceClock(12 * MS_PER_HOUR);

    const response = await putState();

    expect(response.status).toBe(404);
  });

  it('allows 2 states within one second', async () => {
    const statusCounts = await countStatuses(4, seq => putState({seq}));

    expect(statusCounts).toEqual({204: 2, 429: 2});
  });

  it('accepts one state a second with up to 950 ms of jitter', async () => {
    const arrivalGapsMs = [950, 50, 1950, 50, 1000, 1000];
    const statuses = [];

    for (const [seq, arrivalGapMs] of arrivalGapsMs.entries()) {
      advanceClock(arrivalGapMs);
      const response = await putState({seq});
      statuses.push(response.status);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 204]);
  });
});

describe('DELETE /spectator/:code', () => {
  it('makes the code unknown', async () => {
    await match.player.delete(match.path).expect(204);

    const response = await getView();
    expect(response.status).toBe(404);
  });

  it('returns 204 when repeated', async () => {
    await match.player.delete(match.path);

    const response = await match.player.delete(match.path);

    expect(response.status).toBe(204);
  });

  it('keeps the session when another account sends it', async () => {
    const otherPlayer = await signIn(backend, OTHER_EMAIL);

    await otherPlayer.delete(match.path).expect(404);

    const response = await getView();
    expect(response.status).toBe(200);
  });
});
