import type {SignInCodeRepository} from '../../../backend/src/auth/SignInCodeRepository';
import type {Tables} from './tables';

export function createInMemorySignInCodeRepository({
  signInCodes,
}: Tables): SignInCodeRepository {
  return {
    async upsertCode(code) {
      signInCodes.set(code.email, code);
    },

    async recordAttempt(email) {
      const code = signInCodes.get(email);
      if (code === undefined) {
        return null;
      }
      const updatedCode = {...code, attemptCount: code.attemptCount + 1};
      signInCodes.set(email, updatedCode);
      return updatedCode;
    },

    async deleteMatchingCode(email, codeHash) {
      if (signInCodes.get(email)?.codeHash !== codeHash) {
        return false;
      }
      return signInCodes.delete(email);
    },
  };
}
