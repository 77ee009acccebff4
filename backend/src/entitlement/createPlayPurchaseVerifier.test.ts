import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {type HttpServer, startHttpServer} from '../http/startHttpServer';
import {createPlayPurchaseVerifier} from './createPlayPurchaseVerifier';

let playServer: HttpServer;

beforeEach(async () => {
  playServer = await startHttpServer('127.0.0.1', 0);
});

afterEach(() => playServer.closeServer());

/** Returns the list to which each requested URL is added. */
function mockPlayResponse(status: number, body: object) {
  const requestedUrls: unknown[] = [];
  playServer.server.on('request', (request, response) => {
    requestedUrls.push(request.url);
    response
      .writeHead(status, {'Content-Type': 'application/json'})
      .end(JSON.stringify(body));
  });
  return requestedUrls;
}

function verifyPurchase(purchaseToken = 'token') {
  // With a preset access token, the client sends no request to Google.
  const authClient = new auth.OAuth2({
    credentials: {access_token: 'test-access-token'},
    // The default implementation is loaded by a dynamic import, which Jest does not support.
    transporterOptions: {fetchImplementation: fetch},
  });
  const client = androidpublisher({
    version: 'v3',
    rootUrl: playServer.url,
    auth: authClient,
    retry: false,
  });
  return createPlayPurchaseVerifier(client).verifyPurchase(purchaseToken);
}

it('requests the premium product with the token as one path segment', async () => {
  const requestedUrls = mockPlayResponse(200, {purchaseState: 0});

  await verifyPurchase('a/../b?c#d');

  expect(requestedUrls).toEqual([
    '/androidpublisher/v3/applications/com.wristpoint.app/purchases/products/premium/tokens/a%2F..%2Fb%3Fc%23d',
  ]);
});

it.each([
  ['completed', 'purchased', 0],
  ['refunded', 'not_purchased', 1],
  ['pending', 'not_purchased', 2],
])(
  'reports a %s purchase as %s',
  async (_title, expectedStatus, purchaseState) => {
    mockPlayResponse(200, {purchaseState});

    expect(await verifyPurchase()).toEqual({status: expectedStatus});
  },
);

it.each([
  [400, 'invalid', 'not_purchased'],
  [400, 'purchaseTokenDoesNotMatchProductId', 'not_purchased'],
  [404, 'purchaseTokenNotFound', 'not_purchased'],
  [410, 'purchaseTokenNoLongerValid', 'not_purchased'],
  [401, 'permissionDenied', 'unavailable'],
  [404, 'applicationNotFound', 'unavailable'],
  [429, 'rateLimitExceeded', 'unavailable'],
  [503, 'backendError', 'unavailable'],
])('reports the error %i %s as %s', async (code, reason, expectedStatus) => {
  mockPlayResponse(code, {error: {code, message: reason, errors: [{reason}]}});

  const verdict = await verifyPurchase();

  expect(verdict.status).toBe(expectedStatus);
});

it('reports a reset connection as unavailable', async () => {
  playServer.server.on('request', request => request.socket.destroy());

  const verdict = await verifyPurchase();

  expect(verdict.status).toBe('unavailable');
});
