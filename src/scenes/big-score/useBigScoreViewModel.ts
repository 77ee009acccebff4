import {
  createScoreboard,
  getRecordLiveState,
  type MatchSource,
  type Scoreboard,
  type SideNames,
  type Sport,
} from '@wristpoint/domain';

import {selectLatestMatch} from '../../features/matches/latestMatchesSlice';
import {selectUserName} from '../../features/settings/settingsSlice';
import {useAppSelector} from '../../features/store/hooks';
import {selectIsWatchUnreachable} from '../../features/watch-sync/watchSyncSlice';
import {formatSharedSideNames} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useKeepScreenOn} from '../common/useKeepScreenOn';

interface BigScoreViewModel {
  names: SideNames;
  sport: Sport;
  scoreboard: Scoreboard;
  isStale: boolean;
}

/**
 * Follows the latest match of `source`, so a phone left at the fence also shows the next match.
 * Returns null when there is none, as after a discard.
 */
export function useBigScoreViewModel(
  source: MatchSource,
): BigScoreViewModel | null {
  const translator = useTranslator();
  const match = useAppSelector(state => selectLatestMatch(state, source));
  const userName = useAppSelector(selectUserName);
  const isWatchUnreachable = useAppSelector(selectIsWatchUnreachable);
  useKeepScreenOn();

  if (match === null) {
    return null;
  }
  return {
    names: formatSharedSideNames(match, userName, translator),
    sport: match.sport,
    scoreboard: createScoreboard(getRecordLiveState(match)),
    isStale: source === 'watch' && isWatchUnreachable,
  };
}
