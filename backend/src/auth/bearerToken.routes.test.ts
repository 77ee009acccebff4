import {MS_PER_DAY} from '@wristpoint/domain';
import {
  advanceClock,
  PURCHASE,
  requestToken,
  signIn,
  startTestBackend,
  type TestBackend,
} from '../testing';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.stopBackend());

describe('bearer token', () => {
  it.each([
    ['post', '/spectator'],
    ['put', '/spectator/K7M2QX'],
    ['delete', '/spectator/K7M2QX'],
    ['delete', '/auth/session'],
    ['delete', '/account'],
  ] as const)('is required by %s %s', async (method, path) => {
    const response = await backend.client[method](path);

    expect(response.status).toBe(401);
  });

  it.each(['Bearer unknown', 'Bearer', 'Basic YW5hOmFuYQ=='])(
    'is rejected in the header %j',
    async header => {
      const response = await backend.client
        .delete('/account')
        .set('Authorization', header);

      expect(response.status).toBe(401);
    },
  );

  it('is stored only as a hash', async () => {
    const token = await requestToken(backend);

    expect(String(await backend.listRows())).not.toContain(token);
  });

  it('expires after 180 days', async () => {
    const player = await signIn(backend);
    advanceClock(180 * MS_PER_DAY);

    const response = await player.delete('/account');

    expect(response.status).toBe(401);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const player = await signIn(backend);

    await player.delete('/auth/session').expect(204);

    const response = await player.delete('/account');
    expect(response.status).toBe(401);
  });

  it('keeps the account signed in on another device', async () => {
    const phone = await signIn(backend);
    const tablet = await signIn(backend);

    await phone.delete('/auth/session');

    const response = await tablet.post('/entitlement/verify').send(PURCHASE);
    expect(response.status).toBe(200);
  });
});
