import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '@wristpoint/domain';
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

afterEach(() => backend.stopBackend());

it.each([
  ['nothing after 9 minutes', 9 * MS_PER_MINUTE, 5],
  ['the sign-in code after 10 minutes', 10 * MS_PER_MINUTE, 4],
  ['the spectator session after 12 hours', 12 * MS_PER_HOUR, 3],
  ['all but the account and its purchase after 180 days', 180 * MS_PER_DAY, 2],
])('deletes %s', async (_title, elapsedMs, expectedRowCount) => {
  await shareMatch(backend);
  await requestSignInCode(backend);
  advanceClock(elapsedMs);

  await backend.dataStore.deleteExpiredRows(new Date());

  expect(await backend.listRows()).toHaveLength(expectedRowCount);
});
