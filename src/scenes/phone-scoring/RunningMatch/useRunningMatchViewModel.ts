import {
  canUndo,
  createScoreboard,
  createSnapshot,
  formatDuration,
  type MatchState,
  type Scoreboard,
  type Side,
  type Sport,
} from '@wristpoint/domain';
import {useState} from 'react';

import {
  scorePhonePoint,
  undoPhoneAction,
} from '../../../features/phone-scoring/phoneMatchActions';
import {selectIsMatchShared} from '../../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../../features/store/hooks';
import {formatMatchStage} from '../../../i18n/matchStage';
import type {Translator} from '../../../i18n/translator';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useAppNavigation} from '../../../navigation/routes';
import {useKeepScreenOn} from '../../common/useKeepScreenOn';
import {useDoubleTapGuard} from '../useDoubleTapGuard';

interface RunningMatchViewModel {
  title: string;
  scoreboard: Scoreboard;
  durationText: string;
  isUndoAvailable: boolean;
  isShared: boolean;
  isMenuOpen: boolean;
  scorePoint: (side: Side) => void;
  undoPoint: () => void;
  shareMatch: () => void;
  openMenu: () => void;
  closeMenu: () => void;
  goBack: () => void;
}

export function useRunningMatchViewModel(
  match: MatchState,
): RunningMatchViewModel {
  const translator = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isShared = useAppSelector(state =>
    selectIsMatchShared(state, match.matchId),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const handlePress = useDoubleTapGuard(isMenuOpen);
  useKeepScreenOn();
  const scoreboard = createScoreboard(createSnapshot(match).state);

  return {
    title: formatTitle(match.sport, scoreboard, translator),
    scoreboard,
    // As on Live, the duration ends at the last change.
    durationText: formatDuration(match.changedAtMs - match.startedAtMs),
    isUndoAvailable: canUndo(match, Date.now()),
    isShared,
    isMenuOpen,
    scorePoint: side =>
      handlePress(side, () => dispatch(scorePhonePoint(side))),
    undoPoint: () => handlePress('undo', () => dispatch(undoPhoneAction())),
    shareMatch: () =>
      handlePress('share', () =>
        navigation.navigate('ShareMatch', {source: 'phone'}),
      ),
    openMenu: () => setIsMenuOpen(true),
    closeMenu: () => setIsMenuOpen(false),
    goBack: navigation.goBack,
  };
}

/** "Super tiebreak" leaves no room for the sport on one line. */
function formatTitle(
  sport: Sport,
  scoreboard: Scoreboard,
  translator: Translator,
): string {
  return scoreboard.gameType === 'matchTiebreak'
    ? translator.translate('score.gameTypes.matchTiebreak')
    : formatMatchStage(sport, scoreboard, translator);
}
