import {
  createMatchRecord,
  createScoreboard,
  createSnapshot,
  getReopenTimeRemainingMs,
  type MatchRecord,
  type MatchState,
  MS_PER_SECOND,
  type Scoreboard,
} from '@wristpoint/domain';

import {useNow} from '../../../components/hooks/useNow';
import {undoPhoneAction} from '../../../features/phone-scoring/phoneMatchActions';
import {selectIsPhoneMatchSaved} from '../../../features/phone-scoring/phoneScoringSlice';
import {useAppDispatch, useAppSelector} from '../../../features/store/hooks';
import {useAppNavigation} from '../../../navigation/routes';
import {useDoubleTapGuard} from '../useDoubleTapGuard';

export interface MatchResultViewModel {
  record: MatchRecord;
  scoreboard: Scoreboard;
  isSaved: boolean;
  /** 0 once undo can no longer reopen the match. */
  undoSecondsRemaining: number;
  reopenMatch: () => void;
  openDetails: () => void;
  guardSharePress: (onPress: () => void) => void;
  openNewMatch: () => void;
  goBack: () => void;
}

export function useMatchResultViewModel(
  match: MatchState,
): MatchResultViewModel {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const nowMs = useNow(MS_PER_SECOND);
  const handlePress = useDoubleTapGuard();
  const snapshot = createSnapshot(match);

  return {
    record: createMatchRecord(snapshot, 'phone'),
    scoreboard: createScoreboard(snapshot.state),
    isSaved: useAppSelector(selectIsPhoneMatchSaved),
    undoSecondsRemaining: Math.ceil(
      getReopenTimeRemainingMs(match, nowMs) / MS_PER_SECOND,
    ),
    reopenMatch: () => handlePress('undo', () => dispatch(undoPhoneAction())),
    openDetails: () =>
      handlePress('details', () =>
        navigation.navigate('MatchDetail', {matchId: match.matchId}),
      ),
    guardSharePress: onPress => handlePress('share', onPress),
    openNewMatch: () => navigation.replace('NewMatch'),
    goBack: navigation.goBack,
  };
}
