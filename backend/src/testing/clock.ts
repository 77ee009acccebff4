/** Freezes `Date` at 2026-05-09T10:00:00Z. Timers stay real, because sockets need them. */
export function freezeClock() {
  jest.useFakeTimers({
    now: Date.parse('2026-05-09T10:00:00Z'),
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
