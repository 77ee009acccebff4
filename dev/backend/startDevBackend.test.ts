import request from 'supertest';
import {DEV_PURCHASE_TOKEN} from './devPurchaseToken';
import {type DevBackend, startDevBackend} from './startDevBackend';

const EMAIL = 'ana@example.com';

let backend: DevBackend;

beforeEach(async () => {
  backend = await startDevBackend({port: 0});
});

afterEach(() => backend.stopBackend());

async function shareMatch() {
  const client = request.agent(backend.url);
  await client.post('/auth/code').send({email: EMAIL});
  const mailbox = await client.get('/dev/mailbox');
  const [code] = mailbox.body[0].text.match(/\d{6}/);
  const signIn = await client.post('/auth/verify').send({email: EMAIL, code});
  client.auth(signIn.body.token, {type: 'bearer'});
  await client
    .post('/entitlement/verify')
    .send({purchaseToken: DEV_PURCHASE_TOKEN});
  const session = await client
    .post('/spectator')
    .send({
      matchId: '5b0e7c1a-93d4-4f6b-8a21-7c3e9d0f4b68',
      sport: 'tennis',
      sideAName: 'Ana',
      sideBName: 'Marta',
    })
    .expect(201);
  return session.body;
}

it('lists sent mail, newest first', async () => {
  await request(backend.url).post('/auth/code').send({email: EMAIL});
  await request(backend.url)
    .post('/auth/code')
    .send({email: 'luis@example.com'});

  const response = await request(backend.url).get('/dev/mailbox');

  expect(response.body).toEqual([
    {to: 'luis@example.com', text: expect.stringMatching(/\d{6}/)},
    {to: EMAIL, text: expect.stringMatching(/\d{6}/)},
  ]);
});

it('builds links from its own URL', async () => {
  const {code, link} = await shareMatch();

  expect(link).toBe(`${backend.url}/s/${code}`);
});

it('expires every spectator code on request', async () => {
  const {code} = await shareMatch();

  await request(backend.url).post('/dev/expire-codes');

  const response = await request(backend.url).get(`/spectator/${code}`);
  expect(response.status).toBe(404);
});

it.each([
  ['http://127.0.0.1:5173', 'http://127.0.0.1:5173'],
  ['http://localhost:5173', 'http://localhost:5173'],
  ['http://localhost.example.com', undefined],
])(
  'answers the origin %s with the allowed origin %s',
  async (origin, expectedOrigin) => {
    const response = await request(backend.url)
      .get('/health')
      .set('Origin', origin);

    expect(response.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  },
);
