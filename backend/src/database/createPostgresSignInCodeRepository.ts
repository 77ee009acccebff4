import {and, eq, sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {SignInCodeRepository} from '../auth/SignInCodeRepository';
import {signInCodes} from './schema';

export function createPostgresSignInCodeRepository(
  database: NodePgDatabase,
): SignInCodeRepository {
  return {
    async upsertCode(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({target: signInCodes.email, set: code});
    },

    async recordAttempt(email) {
      const [code] = await database
        .update(signInCodes)
        .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
        .where(eq(signInCodes.email, email))
        .returning();
      return code ?? null;
    },

    async deleteMatchingCode(email, codeHash) {
      const {rowCount} = await database
        .delete(signInCodes)
        .where(
          and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)),
        );
      return rowCount === 1;
    },
  };
}
