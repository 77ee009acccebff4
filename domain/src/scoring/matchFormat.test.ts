import {
  DEFAULT_FORMATS,
  isDoublesByDefault,
  isTiebreakOnly,
} from './matchFormat';

describe('sport defaults', () => {
  it.each([
    ['tennis', 'advantage'],
    ['padel', 'golden'],
  ])('plays %s in %s mode', (sport, expectedDeuceMode) => {
    expect(DEFAULT_FORMATS[sport].deuceMode).toBe(expectedDeuceMode);
  });

  it.each([
    ['tennis', false],
    ['padel', true],
  ])('sets doubles for %s to %s', (sport, expected) => {
    expect(isDoublesByDefault(sport)).toBe(expected);
  });
});

describe('isTiebreakOnly', () => {
  it.each([
    [1, 'super10', true],
    [3, 'super10', false],
    [1, 'tiebreak10', false],
  ])('for best of %i with %s is %s', (bestOf, finalSet, expected) => {
    const format = {...DEFAULT_FORMATS.tennis, bestOf, finalSet};

    expect(isTiebreakOnly(format)).toBe(expected);
  });
});
