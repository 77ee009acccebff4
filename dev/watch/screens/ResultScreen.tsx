import {
  createSnapshot,
  formatDuration,
  getDurationMs,
  getMatchOutcome,
  getReopenTimeRemainingMs,
  MS_PER_SECOND,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {useNow} from '../../../src/components/hooks/useNow';
import {joinDetails} from '../../../src/i18n/joinDetails';
import {Clock} from '../../common/Clock';
import {Icon} from '../../common/Icon';
import {FittedText} from '../components/FittedText';
import {formatFinalScore} from '../scoreLines';
import type {MatchScreenProps} from '../useWatchViewModel';

/** The buttons replace side B's half, so a repeated tap on match point must not press them. */
const INPUT_DELAY_MS = 1500;
const REFRESH_INTERVAL_MS = 250;

export function ResultScreen({watch, match}: MatchScreenProps): ReactElement {
  const {getString} = watch;
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const outcome = getMatchOutcome(match);
  const isInputBlocked = nowMs - match.changedAtMs < INPUT_DELAY_MS;
  const undoSeconds = Math.ceil(
    getReopenTimeRemainingMs(match, nowMs) / MS_PER_SECOND,
  );
  const details = joinDetails([
    match.status === 'completed' ? null : getString(`ending_${match.status}`),
    formatDuration(getDurationMs(createSnapshot(match)) ?? 0),
    getString('saved'),
  ]);

  return (
    <div className={`result-screen ${outcome}`}>
      <Clock />
      <Icon name={outcome === 'win' ? 'trophy' : 'flag-checkered'} />
      <h3 className={`outcome ${outcome}`}>
        {getString(`outcome_${outcome}`)}
      </h3>
      <FittedText className="final-score" text={formatFinalScore(match)} />
      <FittedText className="caption" text={details} />
      <div className="pill-buttons">
        {watch.isLastResultLatest && undoSeconds > 0 && (
          <button
            aria-label={getString('undo')}
            disabled={isInputBlocked}
            onClick={watch.undoAction}>
            <Icon name="undo" />
            <small>{getString('undo_countdown', undoSeconds)}</small>
          </button>
        )}
        <button
          data-variant="primary"
          disabled={isInputBlocked}
          onClick={watch.goBack}>
          {getString('done')}
        </button>
      </div>
    </div>
  );
}
