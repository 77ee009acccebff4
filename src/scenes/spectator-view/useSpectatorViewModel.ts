import {
  formatDuration,
  getMatchProgress,
  getPublishedPointLog,
  type LiveMatch,
  type MatchPhase,
  type PointLog,
  type Scoreboard,
} from '@wristpoint/domain';
import {useMemo, useState} from 'react';

import {useNow} from '../../components/hooks/useNow';
import type {TranslationKey} from '../../i18n/translator';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatUpdateAge} from '../../i18n/updateAge';
import {useBackPress} from '../common/useBackPress';
import {useKeepScreenOn} from '../common/useKeepScreenOn';

const CLOCK_INTERVAL_MS = 1000;

const WAITING_KEYS: Partial<Record<MatchPhase, TranslationKey>> = {
  notStarted: 'follow.waitingForFirstPoint',
  stale: 'follow.waitingForUpdates',
};

interface SpectatorViewModel {
  scoreboard: Scoreboard;
  /** Null before the first point, and when the publisher sends no point log. */
  pointLog: PointLog | null;
  isDisconnected: boolean;
  durationText: string | undefined;
  statusText: string;
  /** The big score has no banners, so its status also names a lost connection. */
  bigScoreStatusText: string | undefined;
  isBigScoreOpen: boolean;
  setIsBigScoreOpen: (isOpen: boolean) => void;
}

export function useSpectatorViewModel(match: LiveMatch): SpectatorViewModel {
  const translator = useTranslator();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [isBigScoreOpen, setIsBigScoreOpen] = useState(false);
  const {state} = match.view;
  const pointLog = useMemo(
    () => (state?.pointWinners ? getPublishedPointLog(state) : null),
    [state],
  );
  useKeepScreenOn();
  useBackPress(isBigScoreOpen, () => setIsBigScoreOpen(false));

  const {phase, scoreboard, stateAgeMs, durationMs} = getMatchProgress(
    match,
    nowMs,
  );
  const waitingKey = WAITING_KEYS[phase];
  const waitingText = waitingKey && translator.translate(waitingKey);

  return {
    scoreboard,
    pointLog,
    isDisconnected: phase === 'disconnected',
    durationText: durationMs === null ? undefined : formatDuration(durationMs),
    statusText: waitingText ?? formatUpdateAge(stateAgeMs, translator),
    bigScoreStatusText:
      match.connection === 'connected'
        ? waitingText
        : translator.translate(`follow.${match.connection}.title`),
    isBigScoreOpen,
    setIsBigScoreOpen,
  };
}
