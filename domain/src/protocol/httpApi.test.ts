import {createSnapshot} from '../match';
import {createTestMatchId, playTestMatch} from '../testing';
import {
  entitlementRequestSchema,
  entitlementResponseSchema,
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  spectatorSessionRequestSchema,
  spectatorSessionResponseSchema,
  spectatorViewSchema,
} from './httpApi';

const timestamp = '2026-03-14T10:00:00.000Z';

describe('signInCodeRequestSchema', () => {
  it('trims the email and converts it to lower case', () => {
    expect(
      signInCodeRequestSchema.parse({email: ' Ana+Padel@Example.COM\n'}),
    ).toEqual({email: 'ana+padel@example.com'});
  });

  it.each([
    ['an empty email', ''],
    ['an email without a domain', 'ana@'],
    ['two emails', 'ana@example.com, marta@example.com'],
    ['an email with an inner line end', 'ana\r\n@example.com'],
    ['an email of 255 characters', '@example.com'.padStart(255, 'a')],
  ])('rejects %s', (_description, email) => {
    expect(signInCodeRequestSchema.safeParse({email}).success).toBe(false);
  });
});

describe('signInRequestSchema', () => {
  const email = 'ana@example.com';

  it.each(['012345', ' 012 345\n', '012-345'])(
    'reads the code %j as 012345',
    code => {
      expect(signInRequestSchema.parse({email, code}).code).toBe('012345');
    },
  );

  it.each(['12345', '1234567', '12345a', 123456])(
    'rejects the code %j',
    code => {
      expect(signInRequestSchema.safeParse({email, code}).success).toBe(false);
    },
  );
});

describe('signInResponseSchema', () => {
  it('accepts a token', () => {
    expect(signInResponseSchema.parse({token: 'abc'})).toEqual({token: 'abc'});
  });

  it('rejects an empty token', () => {
    expect(signInResponseSchema.safeParse({token: ''}).success).toBe(false);
  });
});

describe('entitlementRequestSchema', () => {
  it('accepts a token of 2,048 characters', () => {
    const request = {purchaseToken: 'abc.AO-J1_'.padEnd(2048, 'x')};

    expect(entitlementRequestSchema.parse(request)).toEqual(request);
  });

  it.each([
    ['an empty token', ''],
    ['a token with a space', 'abc def'],
    ['a token with a non-ASCII character', 'abcñ'],
    ['a token of 2,049 characters', 'x'.repeat(2049)],
  ])('rejects %s', (_description, purchaseToken) => {
    expect(entitlementRequestSchema.safeParse({purchaseToken}).success).toBe(
      false,
    );
  });
});

describe('entitlementResponseSchema', () => {
  it('accepts a verification result', () => {
    const response = {premium: false, verifiedAt: timestamp};

    expect(entitlementResponseSchema.parse(response)).toEqual(response);
  });

  it('rejects a response without premium', () => {
    expect(
      entitlementResponseSchema.safeParse({verifiedAt: timestamp}).success,
    ).toBe(false);
  });
});

describe('spectatorSessionRequestSchema', () => {
  const request = {
    matchId: createTestMatchId(1),
    sport: 'padel',
    sideAName: 'Ana',
    sideBName: 'Marta',
  };

  it.each([undefined, timestamp])('accepts startedAt %s', startedAt => {
    expect(
      spectatorSessionRequestSchema.parse({...request, startedAt}),
    ).toEqual({...request, startedAt});
  });

  it.each([
    {matchId: '1'},
    {sport: 'squash'},
    {sideAName: ''},
    {sideBName: null},
    {startedAt: 'today'},
  ])('rejects %j', fields => {
    const result = spectatorSessionRequestSchema.safeParse({
      ...request,
      ...fields,
    });

    expect(result.success).toBe(false);
  });
});

describe('spectatorSessionResponseSchema', () => {
  const response = {
    code: 'K7M2QX',
    link: 'https://example.com/s/K7M2QX',
    expiresAt: timestamp,
  };

  it('accepts a session', () => {
    expect(spectatorSessionResponseSchema.parse(response)).toEqual(response);
  });

  it.each(['code', 'link', 'expiresAt'])(
    'rejects a session without %s',
    fieldName => {
      const result = spectatorSessionResponseSchema.safeParse({
        ...response,
        [fieldName]: undefined,
      });

      expect(result.success).toBe(false);
    },
  );
});

describe('spectatorViewSchema', () => {
  const view = {
    code: 'K7M2QX',
    sport: 'tennis',
    sideAName: 'Ana',
    sideBName: 'Marta',
    startedAt: timestamp,
    expiresAt: '2026-03-14T22:00:00.000Z',
    state: createSnapshot(playTestMatch('AAB')).state,
    stateAgeMs: 1500,
  };

  it('accepts a view with a published state', () => {
    expect(spectatorViewSchema.parse(view)).toEqual(view);
  });

  it.each([{state: null}, {startedAt: null}])('accepts %j', fields => {
    expect(spectatorViewSchema.parse({...view, ...fields})).toMatchObject(
      fields,
    );
  });

  it.each([{state: {}}, {stateAgeMs: -1}])('rejects %j', fields => {
    expect(spectatorViewSchema.safeParse({...view, ...fields}).success).toBe(
      false,
    );
  });
});
