import type {AccountRepository} from './account/AccountRepository';
import type {AuthSessionRepository} from './auth/AuthSessionRepository';
import type {SignInCodeRepository} from './auth/SignInCodeRepository';
import type {PurchaseRepository} from './entitlement/PurchaseRepository';
import type {RateLimiterFactory} from './rate-limit/createRateLimits';
import type {
  SessionChangeEmitter,
  SpectatorSessionRepository,
} from './spectator/SpectatorSessionRepository';

/** All state that backend instances share. */
export interface DataStore {
  accounts: AccountRepository;
  authSessions: AuthSessionRepository;
  signInCodes: SignInCodeRepository;
  purchases: PurchaseRepository;
  spectatorSessions: SpectatorSessionRepository;
  sessionChanges: SessionChangeEmitter;
  createRateLimiter: RateLimiterFactory;
  deleteExpiredRows(now: Date): Promise<void>;
  /** Rejects when the store is unreachable. */
  checkConnection(): Promise<void>;
  closeConnections(): Promise<void>;
}
