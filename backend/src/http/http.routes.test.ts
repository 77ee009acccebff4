import {gzipSync} from 'node:zlib';
import {startTestBackend, type TestBackend} from '../testing';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.stopBackend());

function postJson(text: string) {
  return backend.client.post('/auth/code').type('json').send(text);
}

describe('request bodies', () => {
  it.each([
    [204, 32_768],
    [413, 32_769],
  ])('returns %i for %i bytes', async (expectedStatus, byteCount) => {
    const response = await postJson(
      '{"email":"ana@example.com"}'.padEnd(byteCount),
    );

    expect(response.status).toBe(expectedStatus);
  });

  it('applies the size limit after decompression', async () => {
    const response = await fetch(`${backend.url}/auth/code`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
      body: gzipSync('{}'.padEnd(1_000_000)),
    });

    expect(await response.json()).toEqual({
      error: {
        code: 'payload_too_large',
        message: 'Request body exceeds 32768 bytes',
      },
    });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await postJson('{"email":').expect(400);

    expect(response.body.error.message).toBe(
      'Request URL or JSON body is malformed',
    );
  });

  it('names the expected Content-Type for a form body', async () => {
    const response = await backend.client
      .post('/auth/code')
      .send('email=ana@example.com')
      .expect(400);

    expect(response.body.error.message).toContain('application/json');
  });
});

describe('errors', () => {
  it('returns a JSON 404 for an unknown route', async () => {
    const response = await backend.client.patch('/account').expect(404);

    expect(response.body.error.code).toBe('not_found');
  });

  it('hides the cause of an unexpected error', async () => {
    jest
      .spyOn(backend.dataStore.signInCodes, 'upsertCode')
      .mockRejectedValue(new Error('Disk full'));

    const response = await postJson('{"email":"ana@example.com"}').expect(500);

    expect(response.body).toEqual({
      error: {code: 'internal_error', message: 'Internal server error'},
    });
  });
});

describe('GET /health', () => {
  it('returns 200 while the database responds', async () => {
    const response = await backend.client.get('/health').expect(200);

    expect(response.body).toEqual({status: 'ok'});
  });

  it('returns 503 while the database is unreachable', async () => {
    jest
      .spyOn(backend.dataStore, 'checkConnection')
      .mockRejectedValue(new Error('ECONNREFUSED'));

    const response = await backend.client.get('/health');

    expect(response.status).toBe(503);
  });
});

describe('GET /.well-known/assetlinks.json', () => {
  it('names the app and its signing certificates', async () => {
    const response = await backend.client
      .get('/.well-known/assetlinks.json')
      .expect(200);

    expect(response.body).toMatchObject([
      {
        target: {
          package_name: 'com.wristpoint.app',
          sha256_cert_fingerprints: ['AB:CD'],
        },
      },
    ]);
  });
});
