import {EventEmitter} from 'node:events';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {DataStore} from '../../../backend/src/DataStore';
import type {SessionChangeEmitter} from '../../../backend/src/spectator/SpectatorSessionRepository';
import {createInMemoryAccountRepository} from './createInMemoryAccountRepository';
import {createInMemoryAuthSessionRepository} from './createInMemoryAuthSessionRepository';
import {createInMemoryPurchaseRepository} from './createInMemoryPurchaseRepository';
import {createInMemorySignInCodeRepository} from './createInMemorySignInCodeRepository';
import {createInMemorySpectatorSessionRepository} from './createInMemorySpectatorSessionRepository';
import {createTables, deleteRows, type Tables} from './tables';

export function createInMemoryDataStore(
  tables: Tables = createTables(),
): DataStore {
  const sessionChanges: SessionChangeEmitter = new EventEmitter();
  const spectatorSessions = createInMemorySpectatorSessionRepository(
    tables,
    sessionChanges,
  );

  return {
    accounts: createInMemoryAccountRepository(tables, sessionChanges),
    authSessions: createInMemoryAuthSessionRepository(tables),
    signInCodes: createInMemorySignInCodeRepository(tables),
    purchases: createInMemoryPurchaseRepository(tables),
    spectatorSessions,
    sessionChanges,
    createRateLimiter: options => new RateLimiterMemory(options),

    async deleteExpiredRows(now) {
      await spectatorSessions.deleteExpiredSessions(now);
      deleteRows(tables.signInCodes, row => row.expiresAt <= now);
      deleteRows(tables.authSessions, row => row.expiresAt <= now);
    },

    checkConnection: () => Promise.resolve(),
    closeConnections: () => Promise.resolve(),
  };
}
