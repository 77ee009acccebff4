import {
  countStatuses,
  type SharedMatch,
  shareMatch,
  startTestBackend,
  TEST_MATCH,
  type TestBackend,
} from '../testing';

let backend: TestBackend;
let match: SharedMatch;

beforeEach(async () => {
  backend = await startTestBackend();
  match = await shareMatch(backend);
});

afterEach(() => backend.stopBackend());

function getMatchPage() {
  return backend.client.get(`/s/${match.code}`);
}

describe('GET /s/:code', () => {
  it('has the match in the first response', async () => {
    const response = await getMatchPage().expect(200);

    expect(response.text).toContain('Marta &amp; Inés');
  });

  it('accepts a code in lower case with a dash', async () => {
    const typedCode =
      `${match.code.slice(0, 3)}-${match.code.slice(3)}`.toLowerCase();

    const response = await backend.client.get(`/s/${typedCode}`);

    expect(response.status).toBe(200);
  });

  it('uses the language of the visitor', async () => {
    const response = await getMatchPage().set('Accept-Language', 'es-AR');

    expect(response.text).toContain('lang="es"');
  });

  it('keeps markup in a name as text', async () => {
    await match.player
      .post('/spectator')
      .send({...TEST_MATCH, sideAName: '</script><b>Ana'});

    const response = await getMatchPage().expect(200);

    expect(response.text).not.toContain('<b>Ana');
  });

  it.each([
    ['Content-Security-Policy', "default-src 'none'"],
    ['X-Robots-Tag', 'noindex'],
    ['Referrer-Policy', 'no-referrer'],
  ])('sets %s', async (header, expectedValue) => {
    const response = await getMatchPage();

    expect(response.get(header)).toContain(expectedValue);
  });

  it('returns a 429 page after too many unknown codes', async () => {
    await countStatuses(30, () => backend.client.get('/s/ZZZZZZ'));

    const response = await getMatchPage();

    expect(response).toMatchObject({status: 429, type: 'text/html'});
  });

  it('returns a 500 page when the database fails', async () => {
    jest
      .spyOn(backend.dataStore.spectatorSessions, 'findActiveSession')
      .mockRejectedValue(new Error('Query timeout'));

    const response = await getMatchPage();

    expect(response).toMatchObject({status: 500, type: 'text/html'});
  });
});

describe('code entry', () => {
  it('is a form at / that submits to /s', async () => {
    const response = await backend.client.get('/').expect(200);

    expect(response.text).toContain('action="/s"');
  });

  it.each([
    [' k7m-2qx ', '/s/K7M2QX'],
    ['k0m1qx', '/s/KOMIQX'],
    ['https://scores.example.com/s/K7M2QX?from=chat', '/s/K7M2QX'],
    ['', '/'],
  ])('redirects the code %j to %s', async (code, expectedLocation) => {
    const response = await backend.client.get('/s').query({code}).expect(302);

    expect(response.get('Location')).toBe(expectedLocation);
  });

  it.each(['/s/ZZZZZZ', '/s?code=K7M', '/s?code=//example.com'])(
    'returns a 404 page for %s',
    async path => {
      const response = await backend.client.get(path);

      expect(response).toMatchObject({status: 404, type: 'text/html'});
    },
  );
});
