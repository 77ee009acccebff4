import {MS_PER_MINUTE} from '@wristpoint/domain';
import {
  advanceClock,
  countStatuses,
  EMAIL,
  OTHER_EMAIL,
  requestSignInCode,
  startTestBackend,
  type TestBackend,
} from '../testing';

let backend: TestBackend;
let code: string;

beforeEach(async () => {
  backend = await startTestBackend();
  code = await requestSignInCode(backend);
});

afterEach(() => backend.stopBackend());

function submitCode(typedCode: string, email = EMAIL) {
  return backend.client.post('/auth/verify').send({email, code: typedCode});
}

function submitWrongCode() {
  return submitCode(code === '000000' ? '000001' : '000000');
}

describe('POST /auth/verify', () => {
  it('returns a token for the mailed code', async () => {
    const response = await submitCode(code).expect(200);

    expect(response.body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
    });
  });

  it('accepts a code with spaces and an email in upper case', async () => {
    const response = await submitCode(
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
      'ANA@example.com ',
    );

    expect(response.status).toBe(200);
  });

  it('returns 401 for a wrong code', async () => {
    const response = await submitWrongCode().expect(401);

    expect(response.body.error).toEqual({
      code: 'unauthorized',
      message: 'code is wrong or expired',
    });
  });

  it.each(['12345', '1234567', 'abcdef', ''])(
    'returns 401 for the malformed code %j',
    async typedCode => {
      const response = await submitCode(typedCode);

      expect(response.status).toBe(401);
    },
  );

  it('returns 401 for the code of another email', async () => {
    const response = await submitCode(code, OTHER_EMAIL);

    expect(response.status).toBe(401);
  });

  it.each([
    [200, 10 * MS_PER_MINUTE - 1],
    [401, 10 * MS_PER_MINUTE],
  ])(
    'returns %i for a code that is %i ms old',
    async (expectedStatus, ageMs) => {
      advanceClock(ageMs);

      const response = await submitCode(code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts a code once among concurrent requests', async () => {
    const statusCounts = await countStatuses(5, () => submitCode(code));

    expect(statusCounts).toEqual({200: 1, 401: 4});
  });

  it.each([
    [200, 4],
    [401, 5],
  ])(
    'returns %i for the right code after %i concurrent failures',
    async (expectedStatus, failureCount) => {
      await countStatuses(failureCount, submitWrongCode);

      const response = await submitCode(code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 401 for a code that a resend replaced', async () => {
    await requestSignInCode(backend);

    const response = await submitCode(code);

    expect(response.status).toBe(401);
  });

  it('accepts a resent code after 5 failures', async () => {
    await countStatuses(5, submitWrongCode);
    const resentCode = await requestSignInCode(backend);

    const response = await submitCode(resentCode);

    expect(response.status).toBe(200);
  });

  it('allows 150 attempts from one IP address', async () => {
    const statusCounts = await countStatuses(152, submitWrongCode);

    expect(statusCounts).toEqual({401: 150, 429: 2});
  });
});
