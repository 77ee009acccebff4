import {
  getPointHapticCue,
  type HapticCue,
  isFinishedStatus,
  type MatchSetup,
  type MatchState,
  scorePoint,
  type Side,
  startMatch,
  toggleSuperTiebreak,
  undoLastAction,
} from '@wristpoint/domain';
import {useState} from 'react';

import {useObservable} from '../common/observable';
import {addRecentNames, type Preferences} from './preferences';
import {
  getMatchRoute,
  type Route,
  useWatchNavigation,
  type WatchNavigation,
} from './useWatchNavigation';
import type {MatchUpdate, WatchDevice} from './watchDevice';
import {WATCH_STRINGS, type WatchStrings} from './watchStrings';

export interface Vibration {
  cue: HapticCue;
  startedAtMs: number;
}

export interface WatchViewModel extends WatchNavigation, WatchStrings {
  runningMatch: MatchState | null;
  lastResult: MatchState | null;
  /** Only the match that was started last can be reopened. */
  isLastResultLatest: boolean;
  preferences: Preferences;
  /** The set-up of the next match. */
  setup: MatchSetup;
  lastVibration: Vibration | null;
  updatePreferences(changes: Partial<Preferences>): void;
  /** Also closes the picker that made the change. */
  updateSetup(changes: Partial<MatchSetup>): void;
  startNextMatch(): void;
  /** Also opens the screen that shows the effect. */
  updateMatch(update: MatchUpdate): void;
  awardPoint(side: Side): void;
  undoAction(): void;
  switchFinalSet(): void;
}

export interface ScreenProps {
  watch: WatchViewModel;
}

export interface MatchScreenProps extends ScreenProps {
  match: MatchState;
}

export function useWatchViewModel(
  device: WatchDevice,
  initialRoute: Route,
): WatchViewModel {
  const match = useObservable(device.match);
  const previousResult = useObservable(device.previousResult);
  const preferences = useObservable(device.preferences);
  const navigation = useWatchNavigation(initialRoute);
  const [lastVibration, setLastVibration] = useState<Vibration | null>(null);

  const {sport, setups, phoneSettings} = preferences;
  const setup = setups[sport];
  const isFinished = match !== null && isFinishedStatus(match.status);

  function updatePreferences(changes: Partial<Preferences>): void {
    device.preferences.setValue({...preferences, ...changes});
  }

  function updateSetup(changes: Partial<MatchSetup>): void {
    updatePreferences({setups: {...setups, [sport]: {...setup, ...changes}}});
    navigation.resetBackStack('setup');
  }

  function startNextMatch(): void {
    const now = new Date();
    device.replaceMatch(
      startMatch(setup, {
        matchId: crypto.randomUUID(),
        startedAtMs: now.getTime(),
        utcOffsetMinutes: -now.getTimezoneOffset(),
      }),
    );
    updatePreferences({
      recentNames: addRecentNames(preferences.recentNames, setup),
      isTouchLocked: false,
    });
    navigation.resetBackStack('scoreboard');
  }

  function updateMatch(
    update: MatchUpdate,
    getCue?: (revision: MatchState) => HapticCue,
  ): void {
    const revision = device.updateMatch(update);
    if (revision === null) {
      return;
    }
    navigation.resetBackStack(getMatchRoute(revision));
    if (getCue && (phoneSettings?.haptics ?? true)) {
      setLastVibration({
        cue: getCue(revision),
        startedAtMs: revision.changedAtMs,
      });
    }
  }

  return {
    ...navigation,
    ...WATCH_STRINGS[phoneSettings?.language ?? 'en'],
    runningMatch: match?.status === 'in_progress' ? match : null,
    lastResult: isFinished ? match : previousResult,
    isLastResultLatest: isFinished,
    preferences,
    setup,
    lastVibration,
    updatePreferences,
    updateSetup,
    startNextMatch,
    updateMatch,
    awardPoint: side =>
      updateMatch(
        (current, nowMs) => scorePoint(current, side, nowMs),
        getPointHapticCue,
      ),
    undoAction: () => updateMatch(undoLastAction, () => 'undo'),
    switchFinalSet: () => device.updateMatch(toggleSuperTiebreak),
  };
}
