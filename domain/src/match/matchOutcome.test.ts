import {getMatchOutcome, getOpponentKey, getOpponentName} from './matchOutcome';

describe('getMatchOutcome', () => {
  it.each([
    ['win', 'completed', 'A', 'A'],
    ['loss', 'completed', 'B', 'A'],
    ['win', 'completed', 'B', 'B'],
    ['win', 'retired', 'A', 'A'],
    ['loss', 'time_expired', 'B', 'A'],
    ['draw', 'time_expired', null, 'A'],
    ['unfinished', 'abandoned', null, 'A'],
    ['scored', 'completed', 'A', null],
    ['draw', 'time_expired', null, null],
    ['unfinished', 'abandoned', null, null],
  ])(
    'is %s for status %s, winner %s and userSide %s',
    (expectedOutcome, status, winner, userSide) => {
      expect(getMatchOutcome({status, winner, userSide})).toBe(expectedOutcome);
    },
  );
});

describe('getOpponentName', () => {
  it.each([
    ['Marta', 'A'],
    ['Ana', 'B'],
    [null, null],
  ])('is %s for userSide %s', (expectedName, userSide) => {
    const match = {sideAName: 'Ana', sideBName: 'Marta', userSide};

    expect(getOpponentName(match)).toBe(expectedName);
  });

  it.each(['Opp', 'OPP'])('is null for the default name %j', sideBName => {
    const match = {sideAName: 'Ana', sideBName, userSide: 'A'};

    expect(getOpponentName(match)).toBeNull();
  });
});

describe('getOpponentKey', () => {
  it.each([
    ['case', 'JAVI & LUCIA'],
    ['accents', 'javi & lucía'],
    ['extra spaces', '  javi   &lucia '],
    ['the order within a pair', 'lucia & javi'],
    ['the separator', 'javi/lucia'],
  ])('ignores %s', (_description, opponentName) => {
    expect(getOpponentKey(opponentName)).toBe('javi&lucia');
  });

  it('distinguishes one player with two names from a pair', () => {
    expect(getOpponentKey('Ana María')).not.toBe(getOpponentKey('Ana & María'));
  });
});
