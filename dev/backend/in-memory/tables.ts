import type {Account} from '../../../backend/src/account/AccountRepository';
import type {AuthSession} from '../../../backend/src/auth/AuthSessionRepository';
import type {SignInCode} from '../../../backend/src/auth/SignInCodeRepository';
import type {Purchase} from '../../../backend/src/entitlement/PurchaseRepository';
import type {SpectatorSession} from '../../../backend/src/spectator/SpectatorSessionRepository';

/** Each map is keyed by the primary key of the PostgreSQL table. */
export interface Tables {
  accounts: Map<string, Account>;
  authSessions: Map<string, AuthSession>;
  signInCodes: Map<string, SignInCode>;
  purchases: Map<string, Purchase>;
  spectatorSessions: Map<string, SpectatorSession>;
}

export function createTables(): Tables {
  return {
    accounts: new Map(),
    authSessions: new Map(),
    signInCodes: new Map(),
    purchases: new Map(),
    spectatorSessions: new Map(),
  };
}

/** Returns the keys of the deleted rows. */
export function deleteRows<Row>(
  table: Map<string, Row>,
  predicate: (row: Row) => boolean,
): string[] {
  const keys = [...table]
    .filter(([, row]) => predicate(row))
    .map(([key]) => key);
  keys.forEach(key => table.delete(key));
  return keys;
}
