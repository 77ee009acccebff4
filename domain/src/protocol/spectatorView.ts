import type {PublishedState, SideNames} from '../match';
import type {Sport} from '../scoring';

/** Spectators see "Waiting for updates" once the state is this old. */
export const STALE_STATE_AGE_MS = 30_000;

/** The last server-sent event of a stream, after a stop, a discard or expiry. */
export const SHARING_STOPPED_EVENT = 'stopped';

/** The body of `GET /spectator/:code` and of each `message` event of its stream. */
export interface SpectatorView extends SideNames {
  code: string;
  sport: Sport;
  startedAt: string | null;
  expiresAt: string;
  /** Null until the first state is published. */
  state: PublishedState | null;
  /** Time since the last published state, or since sharing began. It needs no viewer clock. */
  stateAgeMs: number;
}
