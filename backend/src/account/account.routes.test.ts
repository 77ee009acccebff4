import {
  OTHER_EMAIL,
  requestSignInCode,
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

describe('DELETE /account', () => {
  it('leaves no row', async () => {
    await requestSignInCode(backend);

    await match.player.delete('/account').expect(204);

    expect(await backend.listRows()).toEqual([]);
  });

  it('tells open viewers that sharing stopped', async () => {
    const viewer = await backend.followMatch(match.code);

    await match.player.delete('/account');

    expect(await viewer.readEvent()).toEqual({type: 'stopped'});
  });

  it('keeps the session of another account', async () => {
    const otherMatch = await shareMatch(backend, OTHER_EMAIL);

    await match.player.delete('/account');

    const response = await backend.client.get(otherMatch.path);
    expect(response.status).toBe(200);
  });
});
