import {PURCHASE, signIn, startTestBackend, type TestBackend} from '../testing';

let backend: TestBackend;

afterEach(() => backend.stopBackend());

it('returns 401 when the account is deleted during a request that writes to it', async () => {
  backend = await startTestBackend();
  const player = await signIn(backend);
  backend.verifyPurchase.mockImplementation(async () => {
    await player.delete('/account');
    return {status: 'purchased'};
  });

  const response = await player.post('/entitlement/verify').send(PURCHASE);

  expect(response.status).toBe(401);
});
