import {type MatchRecord, MS_PER_MINUTE} from '@wristpoint/domain';

import {useNow} from '../../components/hooks/useNow';
import {selectLatestMatch} from '../../features/matches/latestMatchesSlice';
import {useGetLatestResultQuery} from '../../features/matches/latestResultQuery';
import {useAppSelector} from '../../features/store/hooks';
import {selectIsWatchUnreachable} from '../../features/watch-sync/watchSyncSlice';

const CLOCK_INTERVAL_MS = 10_000;
/** How long a finished match stays on the scoreboard. */
const RESULT_DISPLAY_MS = 10 * MS_PER_MINUTE;

export interface RunningViewModel {
  kind: 'running';
  match: MatchRecord;
  /** The phone's match, when `match` is the watch's and both are running. */
  concurrentMatch: MatchRecord | null;
  updateAgeMs: number;
  /** The watch that scores `match` is unreachable. */
  isStale: boolean;
}

type LiveViewModel =
  | {kind: 'idle'; latestResult: MatchRecord | null}
  | {kind: 'finished'; match: MatchRecord}
  | RunningViewModel;

export function useLiveViewModel(): LiveViewModel {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const watchMatch = useAppSelector(state => selectLatestMatch(state, 'watch'));
  const phoneMatch = useAppSelector(state => selectLatestMatch(state, 'phone'));
  const isWatchUnreachable = useAppSelector(selectIsWatchUnreachable);
  const {data: latestResult = null} = useGetLatestResultQuery(undefined);

  function getUpdateAgeMs(match: MatchRecord): number {
    return nowMs - Date.parse(match.updatedAt);
  }

  const matches = [watchMatch, phoneMatch].filter(match => match !== null);
  const [runningMatch, concurrentMatch = null] = matches.filter(
    match => match.status === 'in_progress',
  );
  if (runningMatch) {
    return {
      kind: 'running',
      match: runningMatch,
      concurrentMatch,
      updateAgeMs: getUpdateAgeMs(runningMatch),
      isStale: runningMatch.source === 'watch' && isWatchUnreachable,
    };
  }

  const [finishedMatch] = matches
    .filter(match => getUpdateAgeMs(match) < RESULT_DISPLAY_MS)
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  return finishedMatch
    ? {kind: 'finished', match: finishedMatch}
    : {kind: 'idle', latestResult};
}
