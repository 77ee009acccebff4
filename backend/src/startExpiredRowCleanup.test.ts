import {createInMemoryDataStore} from '../../dev/backend/in-memory/createInMemoryDataStore';
import {createLogger} from './logging';
import {startExpiredRowCleanup} from './startExpiredRowCleanup';

function startCleanup() {
  jest.useFakeTimers();
  const deleteExpiredRows = jest.fn();
  const stopCleanup = startExpiredRowCleanup({
    dataStore: {...createInMemoryDataStore(), deleteExpiredRows},
    logger: createLogger('silent'),
  });
  return {deleteExpiredRows, stopCleanup};
}

it('runs every 30 seconds, also after a failure', async () => {
  const {deleteExpiredRows} = startCleanup();
  deleteExpiredRows.mockRejectedValueOnce(new Error('Query timeout'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(deleteExpiredRows).toHaveBeenCalledTimes(2);
});

it('does not run after it is stopped', async () => {
  const {deleteExpiredRows, stopCleanup} = startCleanup();

  stopCleanup();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(deleteExpiredRows).not.toHaveBeenCalled();
});
