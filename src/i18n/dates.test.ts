import {formatMatchDate, formatMonthTitle, formatShortMonth} from './dates';
import {createTranslator} from './translator';

describe('formatMatchDate', () => {
  it.each([
    ['short', 'en', '8 Jan'],
    ['weekday', 'en', 'Fri 8 Jan'],
    ['weekdayTime', 'en', 'Fri 8 Jan, 18:18'],
    ['long', 'en', '8 January 2027'],
    ['weekdayTime', 'es', 'vie. 8 ene, 18:18'],
    ['long', 'es', '8 de enero de 2027'],
  ])('formats the style %s in %s as "%s"', (style, language, expectedText) => {
    const match = {startedAt: '2027-01-08T17:18:00Z', utcOffsetMinutes: 60};

    expect(formatMatchDate(match, style, createTranslator(language))).toBe(
      expectedText,
    );
  });

  it('uses the date in the time zone of the match', () => {
    const match = {startedAt: '2027-01-01T02:00:00Z', utcOffsetMinutes: -360};

    expect(formatMatchDate(match, 'long', createTranslator('en'))).toBe(
      '31 December 2026',
    );
  });
});

describe('formatMonthTitle', () => {
  it.each([
    ['en', 'January 2027'],
    ['es', 'enero de 2027'],
  ])('formats a month in %s as "%s"', (language, expectedText) => {
    expect(formatMonthTitle('2027-01', createTranslator(language))).toBe(
      expectedText,
    );
  });
});

describe('formatShortMonth', () => {
  it('abbreviates the month in the current language', () => {
    expect(formatShortMonth('2026-12', createTranslator('es'))).toBe('dic');
  });
});
