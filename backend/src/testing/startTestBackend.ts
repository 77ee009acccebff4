import {freezeClock} from './clock';
import {createTestDatabase} from './createTestDatabase';
import {startTestInstance} from './startTestInstance';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts one instance with a frozen clock and an empty database of its own. */
export async function startTestBackend(options?: {trustedProxyCount: number}) {
  freezeClock();
  const database = await createTestDatabase();
  const instance = await startTestInstance(database, options);

  return {
    ...instance,
    listRows: database.listRows,
    async stopBackend() {
      instance.closeViewers();
      await instance.stopInstance();
      await database.dropDatabase();
    },
  };
}
