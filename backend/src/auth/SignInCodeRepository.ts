export interface SignInCode {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface SignInCodeRepository {
  /** Replaces any earlier code of the same email. */
  upsertCode(code: SignInCode): Promise<void>;
  /** Increments `attemptCount` atomically, and returns the updated code. */
  recordAttempt(email: string): Promise<SignInCode | null>;
  /** Returns true for exactly one of any concurrent calls with the stored `codeHash`. */
  deleteMatchingCode(email: string, codeHash: string): Promise<boolean>;
}
