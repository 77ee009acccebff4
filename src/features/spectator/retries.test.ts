import {getRetryDelayMs} from './retries';

it.each([
  [0, 1000],
  [1, 2000],
  [3, 8000],
  [4, 15_000],
  [2000, 15_000],
])(
  'after %i retries, delays the next by %i ms',
  (retryCount, expectedDelayMs) => {
    expect(getRetryDelayMs({kind: 'unreachable'}, retryCount)).toBe(
      expectedDelayMs,
    );
  },
);

it('uses the delay of a rate limit', () => {
  expect(getRetryDelayMs({kind: 'rate_limited', retryAfterMs: 42_000}, 0)).toBe(
    42_000,
  );
});
