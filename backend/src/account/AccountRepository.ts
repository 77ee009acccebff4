export interface Account {
  id: string;
  email: string;
}

export interface AccountRepository {
  findOrCreateAccount(email: string): Promise<Account>;
  /** Also deletes the account's sign-in code, auth sessions, purchases and spectator sessions. */
  deleteAccount(account: Account): Promise<void>;
}
