import {
  type BySide,
  canUndo,
  createScoreboard,
  createSnapshot,
  type EarlyEnding,
  type MatchState,
  undoLastAction,
} from '@wristpoint/domain';
import {useState} from 'react';

import {
  changePhoneServer,
  discardPhoneMatch,
  endPhoneMatch,
  togglePhoneSuperTiebreak,
  undoPhoneAction,
} from '../../../features/phone-scoring/phoneMatchActions';
import {
  selectIsSwapEndsReminderEnabled,
  swapEndsReminderToggled,
} from '../../../features/phone-scoring/phoneScoringSlice';
import {
  selectIsSpokenScoreEnabled,
  spokenScoreToggled,
} from '../../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../../features/store/hooks';
import {useAppNavigation} from '../../../navigation/routes';

type MenuStep = 'actions' | 'ending' | 'discarding';

export interface MatchMenuViewModel {
  step: MenuStep;
  /** Null when there is no point to undo. */
  pointsAfterUndo: BySide<string> | null;
  isSwapEndsReminderEnabled: boolean;
  isSpokenScoreEnabled: boolean;
  setStep: (step: MenuStep) => void;
  undoPoint: () => void;
  changeServer: () => void;
  openBigScore: () => void;
  toggleSuperTiebreak: () => void;
  toggleSwapEndsReminder: (isEnabled: boolean) => void;
  toggleSpokenScore: (isEnabled: boolean) => void;
  endMatch: (ending: EarlyEnding) => void;
  discardMatch: () => void;
}

export function useMatchMenuViewModel(
  match: MatchState,
  closeMenu: () => void,
): MatchMenuViewModel {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<MenuStep>('actions');

  return {
    step,
    pointsAfterUndo: getPointsAfterUndo(match, Date.now()),
    isSwapEndsReminderEnabled: useAppSelector(selectIsSwapEndsReminderEnabled),
    isSpokenScoreEnabled: useAppSelector(selectIsSpokenScoreEnabled),
    setStep,
    undoPoint() {
      closeMenu();
      dispatch(undoPhoneAction());
    },
    changeServer() {
      closeMenu();
      dispatch(changePhoneServer());
    },
    openBigScore() {
      closeMenu();
      navigation.navigate('BigScore', {source: 'phone'});
    },
    toggleSuperTiebreak: () => dispatch(togglePhoneSuperTiebreak()),
    toggleSwapEndsReminder: isEnabled =>
      dispatch(swapEndsReminderToggled(isEnabled)),
    toggleSpokenScore: isEnabled => dispatch(spokenScoreToggled(isEnabled)),
    endMatch: ending => dispatch(endPhoneMatch(ending)),
    discardMatch: () => dispatch(discardPhoneMatch()),
  };
}

function getPointsAfterUndo(
  match: MatchState,
  nowMs: number,
): BySide<string> | null {
  if (!canUndo(match, nowMs)) {
    return null;
  }
  return createScoreboard(createSnapshot(undoLastAction(match, nowMs)).state)
    .points;
}
