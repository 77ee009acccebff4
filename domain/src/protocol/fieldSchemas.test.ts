import {z} from 'zod';
import {DEFAULT_FORMATS, pickPointLog, UNPLAYED_SET} from '../scoring';
import {playTestMatch} from '../testing';
import {
  countSchema,
  describeValidationError,
  epochMsSchema,
  matchFormatSchema,
  matchIdSchema,
  pointLogSchema,
  seqSchema,
  setScoresSchema,
  sideNameSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fieldSchemas';

describe.each([
  ['seqSchema', seqSchema, 0, 1_000_000_000],
  ['countSchema', countSchema, 0, 5000],
  ['epochMsSchema', epochMsSchema, 0, Date.parse('3000-01-01T00:00:00Z')],
  ['utcOffsetMinutesSchema', utcOffsetMinutesSchema, -1080, 1080],
])('%s', (_name, schema, minimum, maximum) => {
  it.each([minimum, maximum])('accepts %j', value => {
    expect(schema.parse(value)).toBe(value);
  });

  it.each([minimum - 1, maximum + 1, 1.5, '1'])('rejects %j', value => {
    expect(schema.safeParse(value).success).toBe(false);
  });
});

describe('matchIdSchema', () => {
  it('converts a UUID to lower case', () => {
    expect(matchIdSchema.parse('6F9619FF-8B86-4011-B42D-00C04FC964FF')).toBe(
      '6f9619ff-8b86-4011-b42d-00c04fc964ff',
    );
  });

  it.each(['', 'match-1', 1])('rejects %j', value => {
    expect(matchIdSchema.safeParse(value).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it.each([
    '2026-03-14T10:00:00Z',
    '2026-03-14T10:00:00.000000Z',
    '2026-03-14T11:00:00+01:00',
  ])('converts %s to UTC with milliseconds', timestamp => {
    expect(timestampSchema.parse(timestamp)).toBe('2026-03-14T10:00:00.000Z');
  });

  it.each([
    ['a date without a time', '2026-03-14'],
    ['a time without an offset', '2026-03-14T10:00:00'],
    ['a day that does not exist', '2026-02-30T10:00:00Z'],
    ['a time before 1970', '1969-12-31T23:59:59Z'],
    ['a time after the year 3000', '9999-12-31T23:59:59Z'],
  ])('rejects %s', (_description, timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  });
});

describe('sideNameSchema', () => {
  it('normalizes a name', () => {
    expect(sideNameSchema.parse(' Javi \n& Marta ')).toBe('Javi & Marta');
  });

  it('accepts 24 code points', () => {
    expect(sideNameSchema.safeParse('🎾'.repeat(24)).success).toBe(true);
  });

  it.each(['', ' \n', 'x'.repeat(25)])('rejects %j', name => {
    expect(sideNameSchema.safeParse(name).success).toBe(false);
  });
});

describe('matchFormatSchema', () => {
  it.each([
    {bestOf: 2},
    {setType: 'long'},
    {tiebreakAt6: 'true'},
    {finalSet: 'super7'},
    {deuceMode: null},
  ])('rejects %j', fields => {
    const format = {...DEFAULT_FORMATS.tennis, ...fields};

    expect(matchFormatSchema.safeParse(format).success).toBe(false);
  });
});

describe('setScoresSchema', () => {
  it('accepts 5 sets', () => {
    expect(setScoresSchema.parse(Array(5).fill(UNPLAYED_SET))).toHaveLength(5);
  });

  it.each([
    ['6 sets', Array(6).fill(UNPLAYED_SET)],
    ['negative games', [{...UNPLAYED_SET, gamesA: -1}]],
    ['a set without tiebreak fields', [{gamesA: 6, gamesB: 4}]],
  ])('rejects %s', (_description, sets) => {
    expect(setScoresSchema.safeParse(sets).success).toBe(false);
  });
});

describe('pointLogSchema', () => {
  it.each([
    ['a point winner other than A or B', {pointWinners: 'ABC'}],
    ['a line end after the points', {pointWinners: 'AB\n'}],
    ['an unknown first server', {firstServer: 'C'}],
    ['a negative game index', {serverChangeGameIndexes: [-1]}],
    ['5,001 game indexes', {serverChangeGameIndexes: Array(5001).fill(0)}],
  ])('rejects %s', (_description, fields) => {
    const log = {...pickPointLog(playTestMatch('AB')), ...fields};

    expect(pointLogSchema.safeParse(log).success).toBe(false);
  });
});

describe('describeValidationError', () => {
  it('names the path and the rule of the first issue', () => {
    const schema = z.object({names: z.array(sideNameSchema)});
    const {error} = schema.safeParse({names: ['Ana', '', '']});

    expect(describeValidationError(error)).toBe(
      'names.1: must have 1 to 24 characters',
    );
  });

  it('names only the rule of an issue at the root', () => {
    const {error} = sideNameSchema.safeParse('');

    expect(describeValidationError(error)).toBe('must have 1 to 24 characters');
  });
});
