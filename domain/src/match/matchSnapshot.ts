import type {Side, Sport} from '../scoring';
import {createLiveState, type LiveState} from './liveState';
import type {MatchState} from './matchState';
import {isFinishedStatus} from './matchStatus';
import type {SideNames} from './sideName';

export const WATCH_PROTOCOL_VERSION = 1;

/** One whole revision of a match, as the scoring device reports it. */
export interface MatchSnapshot extends SideNames {
  protocolVersion: typeof WATCH_PROTOCOL_VERSION;
  sport: Sport;
  userSide: Side | null;
  startedAt: string;
  /** Time of the last point of a finished match, otherwise null. */
  endedAt: string | null;
  utcOffsetMinutes: number;
  state: LiveState;
}

export function createSnapshot(match: MatchState): MatchSnapshot {
  const lastPointAtMs = match.pointTimesMs.at(-1) ?? match.startedAtMs;
  return {
    protocolVersion: WATCH_PROTOCOL_VERSION,
    sport: match.sport,
    sideAName: match.sideAName,
    sideBName: match.sideBName,
    userSide: match.userSide,
    startedAt: new Date(match.startedAtMs).toISOString(),
    endedAt: isFinishedStatus(match.status)
      ? new Date(lastPointAtMs).toISOString()
      : null,
    utcOffsetMinutes: match.utcOffsetMinutes,
    state: createLiveState(
      {matchId: match.matchId, seq: match.seq, ts: match.changedAtMs},
      match,
    ),
  };
}
