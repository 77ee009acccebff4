import {randomUUID} from 'node:crypto';
import type {AccountRepository} from '../../../backend/src/account/AccountRepository';
import type {SessionChangeEmitter} from '../../../backend/src/spectator/SpectatorSessionRepository';
import {deleteRows, type Tables} from './tables';

export function createInMemoryAccountRepository(
  tables: Tables,
  sessionChanges: SessionChangeEmitter,
): AccountRepository {
  return {
    async findOrCreateAccount(email) {
      const existingAccount = [...tables.accounts.values()].find(
        row => row.email === email,
      );
      const account = existingAccount ?? {id: randomUUID(), email};
      tables.accounts.set(account.id, account);
      return account;
    },

    async deleteAccount({id, email}) {
      tables.accounts.delete(id);
      tables.signInCodes.delete(email);
      deleteRows(tables.authSessions, row => row.accountId === id);
      deleteRows(tables.purchases, row => row.accountId === id);
      const codes = deleteRows(
        tables.spectatorSessions,
        row => row.accountId === id,
      );
      codes.forEach(code => sessionChanges.emit('changed', code));
    },
  };
}
