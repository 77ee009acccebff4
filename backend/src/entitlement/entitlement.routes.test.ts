import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  countStatuses,
  OTHER_EMAIL,
  PURCHASE,
  shareMatch,
  signIn,
  signInWithPremium,
  startTestBackend,
  TEST_MATCH,
  type TestBackend,
} from '../testing';

const NOT_PURCHASED = {status: 'not_purchased'};
const UNAVAILABLE = {status: 'unavailable', cause: new Error('HTTP 503')};

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.stopBackend());

function postPurchase() {
  return backend.client.post('/entitlement/verify').send(PURCHASE);
}

describe('POST /entitlement/verify', () => {
  it.each([
    ['purchased', true],
    ['not_purchased', false],
  ])('answers the store status %s with premium %s', async (status, premium) => {
    backend.verifyPurchase.mockResolvedValue({status});

    const response = await postPurchase().expect(200);

    expect(response.body).toEqual({
      premium,
      verifiedAt: '2026-05-09T10:00:00.000Z',
    });
  });

  it('returns 503 during a store outage for an unverified purchase', async () => {
    backend.verifyPurchase.mockResolvedValue(UNAVAILABLE);

    const response = await postPurchase();

    expect(response.status).toBe(503);
  });

  it('returns the last verification during a store outage', async () => {
    await postPurchase();
    advanceClock(48 * MS_PER_HOUR);
    backend.verifyPurchase.mockResolvedValue(UNAVAILABLE);

    const response = await postPurchase();

    expect(response.body).toEqual({
      premium: true,
      verifiedAt: '2026-05-09T10:00:00.000Z',
    });
  });

  it('returns 401 for an invalid bearer token', async () => {
    const response = await postPurchase().auth('unknown', {type: 'bearer'});

    expect(response.status).toBe(401);
  });

  it('allows 60 requests from one IP address', async () => {
    const statusCounts = await countStatuses(62, () => postPurchase());

    expect(statusCounts).toEqual({200: 60, 429: 2});
  });
});

describe('permission to share', () => {
  it('is denied without a purchase', async () => {
    const player = await signIn(backend);

    const response = await player
      .post('/spectator')
      .send(TEST_MATCH)
      .expect(403);

    expect(response.body.error.code).toBe('premium_required');
  });

  it('is denied after the purchase is bound to another account', async () => {
    const player = await signInWithPremium(backend);
    await signInWithPremium(backend, OTHER_EMAIL);

    const response = await player.post('/spectator').send(TEST_MATCH);

    expect(response.status).toBe(403);
  });

  it('is denied after a verification reports a refund', async () => {
    const player = await signInWithPremium(backend);
    backend.verifyPurchase.mockResolvedValue(NOT_PURCHASED);
    await postPurchase();

    const response = await player.post('/spectator').send(TEST_MATCH);

    expect(response.status).toBe(403);
  });

  it('survives a verification without a bearer token', async () => {
    const player = await signInWithPremium(backend);
    await postPurchase();

    const response = await player.post('/spectator').send(TEST_MATCH);

    expect(response.status).toBe(201);
  });

  it('is granted during a store outage for a purchase verified before sign-in', async () => {
    await postPurchase();
    backend.verifyPurchase.mockResolvedValue(UNAVAILABLE);
    const player = await signInWithPremium(backend);

    const response = await player.post('/spectator').send(TEST_MATCH);

    expect(response.status).toBe(201);
  });

  it.each([
    {ageHours: 24, verdict: NOT_PURCHASED, expectedStatus: 201},
    {ageHours: 25, verdict: NOT_PURCHASED, expectedStatus: 403},
    {ageHours: 25, verdict: UNAVAILABLE, expectedStatus: 201},
    {ageHours: 25, verdict: {status: 'purchased'}, expectedStatus: 201},
  ])(
    'gives $expectedStatus $ageHours h after a verification, with the store status $verdict.status',
    async ({ageHours, verdict, expectedStatus}) => {
      const player = await signInWithPremium(backend);
      advanceClock(ageHours * MS_PER_HOUR);
      backend.verifyPurchase.mockResolvedValue(verdict);

      const response = await player.post('/spectator').send(TEST_MATCH);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('is not needed to continue an active session', async () => {
    const match = await shareMatch(backend);
    await signInWithPremium(backend, OTHER_EMAIL);

    await match.publishState({seq: 2});

    const response = await backend.client.get(match.path);
    expect(response.body.state.seq).toBe(2);
  });
});
