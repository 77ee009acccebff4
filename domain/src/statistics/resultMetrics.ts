import {MS_PER_HOUR} from '../durations';
import {
  getDurationMs,
  getLocalMonth,
  getMatchOutcome,
  getOpponentKey,
  getOpponentName,
  type MatchOutcome,
  type MatchSummary,
} from '../match';
import {getSetLeader, hasTiebreak, type Sport} from '../scoring';

/** A longer match was resumed on another day. */
const MAX_PLAYING_TIME_MS = 6 * MS_PER_HOUR;

/** The contribution of one match to the statistics of a history. */
export interface ResultMetrics {
  sport: Sport;
  /** "YYYY-MM" in the time zone where the match was played. */
  localMonth: string;
  outcome: MatchOutcome;
  /** Both are null when the user did not play or did not name the opponent. */
  opponentName: string | null;
  opponentKey: string | null;
  /** Null for a match that the average duration excludes. */
  playingTimeMs: number | null;
  tiebreaksWon: number;
  /** Includes match tiebreaks, and excludes an unfinished tiebreak. */
  tiebreaksPlayed: number;
}

export function getResultMetrics(match: MatchSummary): ResultMetrics {
  const opponentName = getOpponentName(match);
  const tiebreakWinners = match.sets
    .filter(hasTiebreak)
    .map(getSetLeader)
    .filter(side => side !== null);

  return {
    sport: match.sport,
    localMonth: getLocalMonth(match),
    outcome: getMatchOutcome(match),
    opponentName,
    opponentKey: opponentName === null ? null : getOpponentKey(opponentName),
    playingTimeMs: getPlayingTimeMs(match),
    tiebreaksWon: tiebreakWinners.filter(side => side === match.userSide)
      .length,
    tiebreaksPlayed: tiebreakWinners.length,
  };
}

function getPlayingTimeMs(match: MatchSummary): number | null {
  const durationMs = getDurationMs(match);
  if (durationMs === null || match.status === 'abandoned') {
    return null;
  }
  return durationMs > MAX_PLAYING_TIME_MS ? null : durationMs;
}
