/** Holds the session token in the keychain. */
export interface TokenStore {
  /** Resolves with null when no token is stored or the keystore cannot decrypt it. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
