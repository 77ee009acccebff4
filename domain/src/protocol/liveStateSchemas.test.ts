import {createSnapshot} from '../match';
import {playTestMatch} from '../testing';
import {liveStateSchema, publishedStateSchema} from './liveStateSchemas';

const REQUIRED_FIELD_NAMES = [
  'matchId',
  'seq',
  'ts',
  'sets',
  'currentGamePointsA',
  'currentGamePointsB',
  'inTiebreak',
  'server',
];
const DETAIL_FIELD_NAMES = [
  'status',
  'winner',
  'format',
  'isDoubles',
  'firstServer',
  'pointWinners',
  'serverChangeGameIndexes',
];

const {state} = createSnapshot(playTestMatch('AAB'));

describe('publishedStateSchema', () => {
  it('keeps every field of a complete state', () => {
    expect(publishedStateSchema.parse(state)).toEqual(state);
  });

  it('accepts a state without status, winner or point log', () => {
    const minimalState = Object.fromEntries(
      REQUIRED_FIELD_NAMES.map(fieldName => [fieldName, state[fieldName]]),
    );

    expect(publishedStateSchema.parse(minimalState)).toEqual(minimalState);
  });

  it('strips an unknown field', () => {
    expect(
      publishedStateSchema.parse({...state, notes: 'Sore knee'}),
    ).not.toHaveProperty('notes');
  });

  it.each(REQUIRED_FIELD_NAMES)('rejects a state without %s', fieldName => {
    const result = publishedStateSchema.safeParse({
      ...state,
      [fieldName]: undefined,
    });

    expect(result.success).toBe(false);
  });
});

describe('liveStateSchema', () => {
  it.each(DETAIL_FIELD_NAMES)('rejects a state without %s', fieldName => {
    const result = liveStateSchema.safeParse({
      ...state,
      [fieldName]: undefined,
    });

    expect(result.success).toBe(false);
  });

  it.each([
    {sets: []},
    {sets: [{gamesA: 1, gamesB: 0, tiebreakA: null, tiebreakB: null}]},
    {sets: [{gamesA: 0, gamesB: 0, tiebreakA: 3, tiebreakB: null}]},
    {currentGamePointsA: 3},
    {currentGamePointsB: 0},
    {inTiebreak: true},
    {server: 'B'},
  ])('rejects %j, which contradicts the point log', fields => {
    expect(() => liveStateSchema.parse({...state, ...fields})).toThrow(
      'score does not match pointWinners',
    );
  });

  it('rejects a result that contradicts the point log', () => {
    expect(() =>
      liveStateSchema.parse({...state, status: 'completed', winner: 'A'}),
    ).toThrow('status or winner does not match pointWinners');
  });
});
