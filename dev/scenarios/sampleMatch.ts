import {
  DEFAULT_FORMATS,
  DEFAULT_SIDE_NAMES,
  type EarlyEnding,
  endMatchEarly,
  isDoublesByDefault,
  type MatchFormat,
  type MatchSetup,
  type MatchState,
  replayPointLog,
  reviseMatch,
  startMatch,
} from '@wristpoint/domain';

import {generatePoints} from './generatePoints';

/** The average time from one point to the next, changeovers included. */
const POINT_INTERVAL_MS = 38_000;

/** Declares a match by its score. The default is a best-of-3 tennis match, Me against Opp, at 0–0. */
export interface SampleMatch extends Partial<Omit<MatchSetup, 'format'>> {
  format?: Partial<MatchFormat>;
  /** Set scores, side A first: "7-6(5) 5-3" or "6-4 3-6 [10-8]". */
  sets?: string;
  /** The winners of the points played after `sets`: "ABA". */
  points?: string;
  ending?: EarlyEnding;
}

interface PlayOptions {
  matchId: string;
  lastPointAtMs: number;
  /** Selects the order of the points within `sets`. */
  seed?: number;
}

export function playSampleMatch(
  sample: SampleMatch,
  {matchId, lastPointAtMs, seed = 1}: PlayOptions,
): MatchState {
  const {sets = '', points = '', ending} = sample;
  const setup = createSetup(sample);
  const pointWinners = generatePoints(setup, sets, seed) + points;
  const startedAtMs = lastPointAtMs - pointWinners.length * POINT_INTERVAL_MS;
  const utcOffsetMinutes = -new Date(startedAtMs).getTimezoneOffset();
  const newMatch = startMatch(setup, {matchId, startedAtMs, utcOffsetMinutes});
  const {winner} = replayPointLog({...newMatch, pointWinners});

  const match = reviseMatch(
    newMatch,
    {
      pointWinners,
      pointTimesMs: Array.from(
        pointWinners,
        (_winner, index) => startedAtMs + (index + 1) * POINT_INTERVAL_MS,
      ),
      status: winner === null ? 'in_progress' : 'completed',
      winner,
    },
    lastPointAtMs,
  );
  return ending ? endMatchEarly(match, ending, lastPointAtMs) : match;
}

export function createSetup({
  sport = 'tennis',
  format,
  isDoubles = isDoublesByDefault(sport),
  firstServer = 'A',
  userSide = 'A',
  sideAName = DEFAULT_SIDE_NAMES.A,
  sideBName = DEFAULT_SIDE_NAMES.B,
}: SampleMatch): MatchSetup {
  return {
    sport,
    format: {...DEFAULT_FORMATS[sport], ...format},
    isDoubles,
    firstServer,
    userSide,
    sideAName,
    sideBName,
  };
}
