import {
  formatDuration,
  getDurationMs,
  getLocalMonth,
  getLocalStartTime,
} from './matchTime';

describe('getDurationMs', () => {
  it.each([
    ['is endedAt minus startedAt', '2026-03-14T11:25:00.000Z', 5_100_000],
    ['is null for a running match', null, null],
    ['is 0 when the clock was set back', '2026-03-14T09:00:00.000Z', 0],
  ])('%s', (_description, endedAt, expectedMs) => {
    const startedAt = '2026-03-14T10:00:00.000Z';

    expect(getDurationMs({startedAt, endedAt})).toBe(expectedMs);
  });
});

describe('formatDuration', () => {
  it.each([
    [-120_000, '0 min'],
    [29_999, '0 min'],
    [30_000, '1 min'],
    [3_480_000, '58 min'],
    [3_570_000, '1 h 0 min'],
    [5_100_000, '1 h 25 min'],
    [93_900_000, '26 h 5 min'],
  ])('formats %i ms as %j', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('getLocalStartTime', () => {
  it.each([
    ['2026-03-14T10:00:59.000Z', 0, '2026-03-14T10:00'],
    ['2026-03-14T10:00:00.000Z', 345, '2026-03-14T15:45'],
    ['2026-03-14T23:30:00.000Z', 60, '2026-03-15T00:30'],
    ['2026-01-01T02:00:00.000Z', -300, '2025-12-31T21:00'],
  ])(
    'converts %s at offset %i to %s',
    (startedAt, utcOffsetMinutes, expectedTime) => {
      expect(getLocalStartTime({startedAt, utcOffsetMinutes})).toBe(
        expectedTime,
      );
    },
  );
});

describe('getLocalMonth', () => {
  it('uses the time zone where the match was played', () => {
    const match = {
      startedAt: '2026-03-31T22:30:00.000Z',
      utcOffsetMinutes: 120,
    };

    expect(getLocalMonth(match)).toBe('2026-04');
  });
});
