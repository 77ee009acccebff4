import {
  EMAIL,
  PURCHASE,
  requestToken,
  shareMatch,
  startTestBackend,
  type TestBackend,
} from './testing';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.stopBackend());

function getLastLogEntry() {
  return JSON.parse(backend.logLines.at(-1));
}

it('logs a request by its method, route pattern and status', async () => {
  await backend.client.get('/spectator/K7M2QX');

  const {req, res} = getLastLogEntry();
  expect({req, res}).toEqual({
    req: {method: 'GET'},
    res: {route: '/spectator/:code', statusCode: 404},
  });
});

it('logs no email, token or spectator code', async () => {
  const {code} = await shareMatch(backend);
  const token = await requestToken(backend);

  await backend.client.get(`/s?code=${code}`).redirects(1);
  await backend.client.delete('/account').auth(token, {type: 'bearer'});

  const log = backend.logLines.join('');
  const secrets = [EMAIL, PURCHASE.purchaseToken, token, code];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

describe('an error that quotes an email', () => {
  beforeEach(async () => {
    const error = Object.assign(new Error(`Recipient ${EMAIL} rejected`), {
      code: 'EENVELOPE',
      rejected: [EMAIL],
    });
    jest.spyOn(backend.mailbox, 'sendMail').mockRejectedValue(error);
    await backend.client.post('/auth/code').send({email: EMAIL});
  });

  it('is logged with its code', () => {
    expect(getLastLogEntry().err.cause.code).toBe('EENVELOPE');
  });

  it('is logged without the email', () => {
    expect(backend.logLines).toEqual([expect.not.stringContaining(EMAIL)]);
  });
});
