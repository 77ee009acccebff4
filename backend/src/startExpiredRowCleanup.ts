import type {BackendServices} from './BackendServices';

/** Also the longest delay until the viewers of an expired session are told. */
const CLEANUP_INTERVAL_MS = 30_000;

/** Deletes expired rows periodically, and returns a function that stops doing so. */
export function startExpiredRowCleanup({
  dataStore,
  logger,
}: Pick<BackendServices, 'dataStore' | 'logger'>): () => void {
  const timer = setInterval(async () => {
    try {
      await dataStore.deleteExpiredRows(new Date());
    } catch (error) {
      logger.error({err: error}, 'Failed to delete expired rows');
    }
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
