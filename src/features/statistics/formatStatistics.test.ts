import {formatShortDuration} from './formatStatistics';

it.each([
  [null, '–'],
  [3_480_000, '58 min'],
  [3_590_000, '1 h 00'],
  [4_560_000, '1 h 16'],
])('formats the duration %s ms as %j', (durationMs, expectedText) => {
  expect(formatShortDuration(durationMs)).toBe(expectedText);
});
