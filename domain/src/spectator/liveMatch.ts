import type {SpectatorView} from '../protocol';

export type ConnectionStatus = 'connected' | 'reconnecting' | 'stopped';

/** A shared match as a spectator's device holds it. */
export interface LiveMatch {
  view: SpectatorView;
  /** When `view` arrived. Compared only with the same clock, so a wrong clock has no effect. */
  receivedAtMs: number;
  connection: ConnectionStatus;
}

export type MatchEvent =
  | {kind: 'view'; view: SpectatorView; receivedAtMs: number}
  | {kind: 'disconnected'}
  | {kind: 'stopped'};

export function createLiveMatch(
  view: SpectatorView,
  receivedAtMs: number,
): LiveMatch {
  return {view, receivedAtMs, connection: 'connected'};
}

export function applyMatchEvent(
  match: LiveMatch,
  event: MatchEvent,
): LiveMatch {
  switch (event.kind) {
    case 'view':
      return createLiveMatch(event.view, event.receivedAtMs);
    case 'disconnected':
      return {...match, connection: 'reconnecting'};
    case 'stopped':
      return {...match, connection: 'stopped'};
  }
}

export function getStateAgeMs(match: LiveMatch, nowMs: number): number {
  return match.view.stateAgeMs + Math.max(0, nowMs - match.receivedAtMs);
}
