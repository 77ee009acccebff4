import {DrizzleQueryError} from 'drizzle-orm';
import {redactCrashEvent} from './redactCrashEvent';

function createTestEvent(...errorMessages) {
  return {
    errors: errorMessages.map(errorMessage => ({errorMessage})),
    clearMetadata: jest.fn(),
  };
}

it.each([
  [
    'GET /spectator/K7M2QX/events failed',
    'GET /spectator/[REDACTED]/events failed',
  ],
  [
    'Cannot open https://example.com/s/K7M2QX',
    'Cannot open https://example.com/s/[REDACTED]',
  ],
  [
    'Cannot open wristpoint://s/k7m-2qx',
    'Cannot open wristpoint://s/[REDACTED]',
  ],
  ['Invalid header Bearer a1.B2-c3', 'Invalid header Bearer [REDACTED]'],
  ['Rejected lucía@example.com twice', 'Rejected [REDACTED] twice'],
  ['database or disk is full', 'database or disk is full'],
])('reports "%s" as "%s"', (message, expected) => {
  const event = createTestEvent(message);

  redactCrashEvent(event);

  expect(event.errors).toEqual([{errorMessage: expected}]);
});

it('redacts the bound values of a failed query that is the cause of an error', () => {
  const cause = new DrizzleQueryError('update matches set notes = ?', [
    'Played Lucía\nat the club',
  ]);
  const event = createTestEvent('Save failed', cause.message);

  redactCrashEvent(event);

  expect(event.errors[1]).toEqual({
    errorMessage:
      'Failed query: update matches set notes = ?\nparams: [REDACTED]',
  });
});

it('removes the serialized value of an unhandled rejection', () => {
  const event = createTestEvent();

  redactCrashEvent(event);

  expect(event.clearMetadata).toHaveBeenCalledWith(
    'promise rejection tracking',
  );
});
