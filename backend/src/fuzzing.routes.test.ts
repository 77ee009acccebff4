import {FINISHED_STATUSES, MAX_POINT_COUNT} from '@wristpoint/domain';
import {
  newMatchArbitrary,
  PROPERTY_TEST_OPTIONS,
  sideArbitrary,
} from '@wristpoint/domain/testing/arbitraries';
import fc from 'fast-check';
import {
  advanceClock,
  createTestState,
  EMAIL,
  PURCHASE,
  type SharedMatch,
  shareMatch,
  startTestBackend,
  TEST_MATCH,
  type TestBackend,
} from './testing';

const unicodeTextArbitrary = fc.string({unit: 'binary'});

const fieldValueArbitrary = fc.oneof(
  fc.jsonValue(),
  unicodeTextArbitrary,
  fc.constantFrom(
    undefined,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    '\u0000',
    '\ud800',
    "'; --",
    'x'.repeat(4096),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ),
);

const countArbitrary = fc.oneof(fc.nat(7), fc.nat(MAX_POINT_COUNT));

/** Each field is valid, but the fields need not agree with each other. */
const stateChangesArbitrary = fc.record(
  {
    sets: fc.array(
      fc.record({
        gamesA: countArbitrary,
        gamesB: countArbitrary,
        tiebreakA: fc.option(countArbitrary),
        tiebreakB: fc.option(countArbitrary),
      }),
      {maxLength: 5},
    ),
    currentGamePointsA: countArbitrary,
    currentGamePointsB: countArbitrary,
    inTiebreak: fc.boolean(),
    status: fc.constantFrom('in_progress', ...FINISHED_STATUSES),
    winner: fc.option(sideArbitrary),
    format: newMatchArbitrary.map(({format}) => format),
    isDoubles: fc.boolean(),
    firstServer: sideArbitrary,
    pointWinners: fc.string({unit: sideArbitrary, maxLength: 400, size: 'max'}),
    serverChangeGameIndexes: fc.array(countArbitrary),
  },
  {requiredKeys: []},
);

let backend: TestBackend;
let match: SharedMatch;

beforeEach(async () => {
  backend = await startTestBackend();
  match = await shareMatch(backend);
});

afterEach(() => backend.stopBackend());

describe.each([
  {method: 'post', route: '/auth/code', validBody: {email: EMAIL}},
  {
    method: 'post',
    route: '/auth/verify',
    validBody: {email: EMAIL, code: '123456'},
  },
  {method: 'post', route: '/entitlement/verify', validBody: PURCHASE},
  {
    method: 'post',
    route: '/spectator',
    validBody: {...TEST_MATCH, startedAt: '2026-05-09T09:30:00Z'},
  },
  {
    method: 'put',
    route: '/spectator/:code',
    validBody: createTestState({status: 'in_progress', pointWinners: 'AAB'}),
  },
] as const)('$method $route', ({method, route, validBody}) => {
  function sendBody(body: string | Buffer) {
    return match.player[method](route.replace(':code', match.code))
      .type('json')
      .serialize(() => body)
      .send(body);
  }

  it('rejects arbitrary bodies without changing stored data', async () => {
    const expectedRows = await backend.listRows();
    const bodies = fc.oneof(
      fc.json(),
      unicodeTextArbitrary,
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
    );

    await fc.assert(
      fc.asyncProperty(bodies, async body => {
        await sendBody(body).expect(400);
      }),
      PROPERTY_TEST_OPTIONS,
    );

    expect(await backend.listRows()).toEqual(expectedRows);
  });

  it('returns no server error for an arbitrary value in one field', async () => {
    const fieldName = fc.constantFrom(...Object.keys(validBody));

    await fc.assert(
      fc.asyncProperty(fieldName, fieldValueArbitrary, async (name, value) => {
        advanceClock(1000);

        const response = await sendBody(
          JSON.stringify({...validBody, [name]: value}),
        );

        expect(response.status).toBeLessThan(500);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

it.each([
  '/spectator/:code',
  '/spectator/:code/events',
  '/s/:code',
  '/s?code=:code',
])('rejects arbitrary codes at %s', async route => {
  const escapedBytes = fc
    .uint8Array()
    .map(bytes => Buffer.from(bytes).toString('hex').replace(/../g, '%$&'));
  const codeSuffix = fc.oneof(
    unicodeTextArbitrary.map(encodeURIComponent),
    escapedBytes,
  );

  await fc.assert(
    fc.asyncProperty(codeSuffix, fc.nat(255), async (suffix, hostNumber) => {
      const response = await backend.client
        .get(route.replace(':code', `Z${suffix}`))
        .set('X-Forwarded-For', `192.0.2.${hostNumber}`)
        .redirects(1);

      expect([400, 404]).toContain(response.status);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

it('renders the page for every state that it accepts', async () => {
  let seq = 0;

  await fc.assert(
    fc.asyncProperty(stateChangesArbitrary, async changes => {
      await match.publishState({...changes, seq: seq++});

      const response = await backend.client.get(`/s/${match.code}`);

      expect(response.status).toBe(200);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
