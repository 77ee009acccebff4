import {MS_PER_HOUR} from '@wristpoint/domain';
import {
  advanceClock,
  countStatuses,
  EMAIL,
  requestSignInCode,
  startTestBackend,
  type TestBackend,
} from '../testing';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.stopBackend());

function postCodeRequest(email: string) {
  return backend.client.post('/auth/code').send({email});
}

describe('POST /auth/code', () => {
  it('mails a six-digit code to the trimmed, lower-case address', async () => {
    await postCodeRequest('  Ana@Example.COM ').expect(204);

    expect(backend.mailbox.mails).toMatchObject([
      {to: 'ana@example.com', text: expect.stringMatching(/^\d{6}$/m)},
    ]);
  });

  it.each([
    ['es-MX,es;q=0.9,en;q=0.8', 'es tu código de Wristpoint'],
    ['en-GB', 'is your Wristpoint code'],
    ['fr', 'is your Wristpoint code'],
  ])(
    'writes the mail for Accept-Language %s',
    async (header, expectedSubject) => {
      await postCodeRequest(EMAIL).set('Accept-Language', header);

      expect(backend.mailbox.mails[0].subject).toContain(expectedSubject);
    },
  );

  it.each([
    '',
    'ana',
    'ana@example.com, luis@example.com',
    'ana@example.com\r\nBcc: luis@example.com',
  ])('returns 400 for the email %j', async email => {
    const response = await postCodeRequest(email).expect(400);

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: 'email: Invalid email address',
    });
  });

  it('stores only a hash of the code', async () => {
    const code = await requestSignInCode(backend);

    expect(await backend.listRows()).toEqual([
      expect.not.stringContaining(`"${code}"`),
    ]);
  });

  it('returns 503 when the mail cannot be sent', async () => {
    jest
      .spyOn(backend.mailbox, 'sendMail')
      .mockRejectedValue(new Error('SMTP timeout'));

    const response = await postCodeRequest(EMAIL).expect(503);

    expect(response.body.error.code).toBe('service_unavailable');
  });
});

describe('code request limits', () => {
  it('allows 5 requests for one email from any IP addresses', async () => {
    const statusCounts = await countStatuses(8, index =>
      postCodeRequest(EMAIL).set('X-Forwarded-For', `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({204: 5, 429: 3});
  });

  it('allows 30 requests from one IP address', async () => {
    const statusCounts = await countStatuses(32, index =>
      postCodeRequest(`player${index}@example.com`),
    );

    expect(statusCounts).toEqual({204: 30, 429: 2});
  });

  it('gives the remaining seconds in Retry-After', async () => {
    await countStatuses(5, () => postCodeRequest(EMAIL));
    advanceClock(MS_PER_HOUR - 90_000);

    const response = await postCodeRequest(EMAIL);

    expect(response.get('Retry-After')).toBe('90');
  });

  it('accepts the email again after an hour', async () => {
    await countStatuses(6, () => postCodeRequest(EMAIL));
    advanceClock(MS_PER_HOUR);

    const response = await postCodeRequest(EMAIL);

    expect(response.status).toBe(204);
  });
});
