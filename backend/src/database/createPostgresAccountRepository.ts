import {eq} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {AccountRepository} from '../account/AccountRepository';
import {accounts, signInCodes} from './schema';

export function createPostgresAccountRepository(
  database: NodePgDatabase,
): AccountRepository {
  return {
    async findOrCreateAccount(email) {
      // Unlike DO NOTHING, DO UPDATE returns the existing row.
      const [account] = await database
        .insert(accounts)
        .values({email})
        .onConflictDoUpdate({target: accounts.email, set: {email}})
        .returning();
      if (account === undefined) {
        throw new Error('Upsert into accounts returned no row');
      }
      return account;
    },

    async deleteAccount({id, email}) {
      // The account goes last, so that its token can still repeat a failed request.
      await database.delete(signInCodes).where(eq(signInCodes.email, email));
      await database.delete(accounts).where(eq(accounts.id, id));
    },
  };
}
