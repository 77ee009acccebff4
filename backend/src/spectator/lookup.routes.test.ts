import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  countStatuses,
  type SharedMatch,
  shareMatch,
  startTestBackend,
  type TestBackend,
} from '../testing';

const UNKNOWN_PATH = '/spectator/ZZZZZZ';

let backend: TestBackend;
let match: SharedMatch;

beforeEach(async () => {
  backend = await startTestBackend();
  match = await shareMatch(backend);
});

afterEach(() => backend.stopBackend());

describe('GET /spectator/:code', () => {
  it('returns the match, and nothing about the account', async () => {
    const response = await backend.client.get(match.path).expect(200);

    expect(response.body).toEqual({
      code: match.code,
      sport: 'padel',
      sideAName: 'Ana & Lucía',
      sideBName: 'Marta & Inés',
      startedAt: null,
      expiresAt: '2026-05-09T22:00:00.000Z',
      state: null,
      stateAgeMs: 0,
    });
  });

  it('measures stateAgeMs from the last new state', async () => {
    await match.publishState({seq: 2});
    advanceClock(30_000);
    await match.publishState({seq: 2});

    const response = await backend.client.get(match.path);

    expect(response.body.stateAgeMs).toBe(31_000);
  });

  it('accepts a code in lower case', async () => {
    const response = await backend.client.get(match.path.toLowerCase());

    expect(response.body.code).toBe(match.code);
  });

  it('forbids caching', async () => {
    const response = await backend.client.get(match.path);

    expect(response.get('Cache-Control')).toBe('no-store');
  });

  it.each([
    [200, 12 * MS_PER_HOUR - 1],
    [404, 12 * MS_PER_HOUR],
  ])(
    'returns %i for a session that is %i ms old',
    async (expectedStatus, ageMs) => {
      advanceClock(ageMs);

      const response = await backend.client.get(match.path);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each(['ZZZZZZ', 'ZZZ', '%00', 'ZZZZZZ/events'])(
    'returns 404 for /spectator/%s',
    async suffix => {
      const response = await backend.client
        .get(`/spectator/${suffix}`)
        .expect(404);

      expect(response.body.error.code).toBe('not_found');
    },
  );
});

describe('look-up limit', () => {
  function sendLookups(requestCount: number, path: string) {
    return countStatuses(requestCount, () => backend.client.get(path));
  }

  it('does not count successful look-ups', async () => {
    expect(await sendLookups(100, match.path)).toEqual({200: 100});
  });

  it.each([UNKNOWN_PATH, `${UNKNOWN_PATH}/events`, '/s/ZZZZZZ'])(
    'allows 30 failures at %s',
    async path => {
      expect(await sendLookups(32, path)).toEqual({404: 30, 429: 2});
    },
  );

  it('counts requests to stop an unknown code', async () => {
    const statusCounts = await countStatuses(32, () =>
      match.player.delete(UNKNOWN_PATH),
    );

    expect(statusCounts).toEqual({204: 30, 429: 2});
  });

  describe('once exhausted', () => {
    beforeEach(() => sendLookups(30, UNKNOWN_PATH));

    it('refuses a valid code', async () => {
      const response = await backend.client.get(match.path);

      expect(response.status).toBe(429);
    });

    it('serves another IP address', async () => {
      const response = await backend.client
        .get(match.path)
        .set('X-Forwarded-For', '192.0.2.7');

      expect(response.status).toBe(200);
    });

    it('lets the owner stop sharing', async () => {
      const response = await match.player.delete(match.path);

      expect(response.status).toBe(204);
    });
  });
});
