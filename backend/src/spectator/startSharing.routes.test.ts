import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  OTHER_EMAIL,
  shareMatch,
  signInWithPremium,
  startTestBackend,
  TEST_MATCH,
  type TestBackend,
} from '../testing';

let backend: TestBackend;
let player: Awaited<ReturnType<typeof signInWithPremium>>;

beforeEach(async () => {
  backend = await startTestBackend();
  player = await signInWithPremium(backend);
});

afterEach(() => backend.stopBackend());

function postMatch(changes: object = {}) {
  return player.post('/spectator').send({...TEST_MATCH, ...changes});
}

describe('POST /spectator', () => {
  it('returns a code, its link and an expiry in 12 hours', async () => {
    const {body} = await postMatch().expect(201);

    expect(body).toEqual({
      code: expect.stringMatching(/^[A-Z2-9]{6}$/),
      link: `https://scores.example.com/s/${body.code}`,
      expiresAt: '2026-05-09T22:00:00.000Z',
    });
  });

  it('returns the active session when repeated', async () => {
    const firstResponse = await postMatch();
    advanceClock(MS_PER_HOUR);

    const secondResponse = await postMatch().expect(201);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('returns one code to concurrent requests', async () => {
    const responses = await Promise.all(
      Array.from({length: 8}, () => postMatch().expect(201)),
    );

    expect(new Set(responses.map(response => response.body.code)).size).toBe(1);
  });

  it('sends a changed name to viewers when repeated', async () => {
    const {body} = await postMatch();
    const viewer = await backend.followMatch(body.code);

    await postMatch({sideAName: 'Ana & Eva'});

    expect(await viewer.readEvent()).toMatchObject({
      view: {sideAName: 'Ana & Eva'},
    });
  });

  it('creates a new session after the first one expires', async () => {
    await postMatch();
    advanceClock(12 * MS_PER_HOUR);

    const {body} = await postMatch();

    expect(body.expiresAt).toBe('2026-05-10T10:00:00.000Z');
  });

  it('gives another account its own code for the same matchId', async () => {
    const {body} = await postMatch();

    const otherMatch = await shareMatch(backend, OTHER_EMAIL);

    expect(otherMatch.code).not.toBe(body.code);
  });

  it.each([
    ['sideAName', '  Jose\u0301\u0000\n🎾 ', 'José 🎾'],
    ['startedAt', '2026-05-09T11:30:00+02:00', '2026-05-09T09:30:00.000Z'],
  ])('normalizes %s', async (field, value, expectedValue) => {
    const {body} = await postMatch({[field]: value});

    const response = await backend.client.get(`/spectator/${body.code}`);

    expect(response.body[field]).toBe(expectedValue);
  });

  it.each([
    ['matchId', '42'],
    ['sport', 'squash'],
    ['sideAName', ' '],
    ['sideBName', 'x'.repeat(25)],
    ['startedAt', 'yesterday'],
  ])('returns 400 that names an invalid %s', async (field, value) => {
    const response = await postMatch({[field]: value}).expect(400);

    expect(response.body.error.message).toContain(`${field}: `);
  });
});
