import {DAY_MS, HOUR_MS, MINUTE_MS} from '../durations';
import {
  advanceClock,
  requestSignInCode,
  shareMatch,
  startTestBackend,
  type TestBackend,
} from '../testing';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.close());

it.each([
  ['nothing after 9 minutes', 9 * MINUTE_MS, 5],
  ['the sign-in code after 10 minutes', 10 * MINUTE_MS, 4],
  ['the spectator session after 12 hours', 12 * HOUR_MS, 3],
  ['all but the account and its purchase after 180 days', 180 * DAY_MS, 2],
])('deletes %s', async (_title, elapsedMs, expectedRowCount) => {
  await shareMatch(backend);
  await requestSignInCode(backend);
  advanceClock(elapsedMs);

  await backend.dataStore.deleteExpiredRows(new Date());

  expect(await backend.listRows()).toHaveLength(expectedRowCount);
});
