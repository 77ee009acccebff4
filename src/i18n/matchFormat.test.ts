import {DEFAULT_FORMATS} from '@wristpoint/domain';
import {formatMatchFormat} from './matchFormat';
import {createTranslator} from './translator';

describe('formatMatchFormat', () => {
  it.each([
    [{}, 'Best of 3 · Golden point'],
    [{finalSet: 'super10'}, 'Best of 3 · Golden point · Super tiebreak'],
    [{bestOf: 1, finalSet: 'super10'}, 'Tiebreak only'],
    [{bestOf: 5, tiebreakAt6: false}, 'Best of 5 · Golden point · No tiebreak'],
    [
      {bestOf: 1, setType: 'pro', tiebreakAt6: false},
      '1 set · Golden point · Pro set',
    ],
  ])('formats %j as "%s"', (overrides, expectedText) => {
    const format = {...DEFAULT_FORMATS.padel, ...overrides};

    expect(formatMatchFormat(format, createTranslator('en'))).toBe(
      expectedText,
    );
  });
});
