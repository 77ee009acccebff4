/**
 * Freezes `Date` and `setTimeout` at 2026-05-09T10:00:00Z, so that no rate limit window or
 * query timeout expires on a slow machine. Sockets and retry intervals need the other timers.
 */
export function freezeClock() {
  jest.useFakeTimers({
    now: Date.parse('2026-05-09T10:00:00Z'),
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
    ],
  });
}

export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
