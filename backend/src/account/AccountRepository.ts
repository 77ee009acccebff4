export interface Account {
  id: string;
  email: string;
}

export interface AccountRepository {
  findOrCreate(email: string): Promise<Account>;
  /** Also deletes the account's sign-in code, auth sessions, purchases and spectator sessions. */
  delete(account: Account): Promise<void>;
}
