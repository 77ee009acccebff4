import {
  countGamePoints,
  formatSetScore,
  getAdvantageSide,
  getCompletedSets,
  getKeyPoint,
  getLastSet,
  getServiceCourt,
  getSideName,
  isSetPlayed,
  type KeyPoint,
  replayPointLog,
  type Score,
  type ServiceCourt,
  shouldChangeEnds,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {joinDetails} from '../../../src/i18n/joinDetails';
import {useClockTime} from '../../common/Clock';
import {Icon} from '../../common/Icon';
import {FittedText} from '../components/FittedText';
import type {MatchScreenProps, ScreenProps} from '../useWatchViewModel';

const KEY_POINT_RESOURCES: Record<KeyPoint, string> = {
  matchPoint: 'match_point',
  setPoint: 'set_point',
  goldenPoint: 'golden_point',
  silverPoint: 'silver_point',
  starPoint: 'star_point',
  breakPoint: 'break_point',
};

const SERVICE_COURT_RESOURCES: Record<ServiceCourt, string> = {
  right: 'serve_right',
  left: 'serve_left',
  receiverChoice: 'serve_receiver_choice',
};

/** The line between the halves of the scoreboard. Its cases are in order of precedence. */
export function BannerLine({watch, match}: MatchScreenProps): ReactElement {
  const {getString, getNameLabel, preferences} = watch;
  const score = replayPointLog(match);
  const keyPoint = getKeyPoint(score);
  const advantageSide = getAdvantageSide(score);

  if (preferences.isSwapEndsReminderOn && shouldChangeEnds(score)) {
    return <FittedText className="tag lime" text={getString('swap_ends')} />;
  }
  if (keyPoint !== null) {
    return (
      <FittedText
        className="tag gold"
        text={getString(KEY_POINT_RESOURCES[keyPoint])}
      />
    );
  }
  if (advantageSide !== null) {
    const name = getNameLabel(getSideName(match, advantageSide));
    return (
      <FittedText className="tag" text={getString('advantage_label', name)} />
    );
  }
  if (score.inTiebreak && countGamePoints(score) === 0) {
    const resourceName = isSetPlayed(getLastSet(score.sets))
      ? 'tiebreak'
      : 'final_set_super10';
    return <FittedText className="tag gold" text={getString(resourceName)} />;
  }
  if (match.pointWinners === '' && !preferences.isTouchLocked) {
    return (
      <FittedText className="caption hint" text={getString('scoring_hint')} />
    );
  }
  return <StatusLine watch={watch} score={score} />;
}

/** "6-4 · 19:42 · Serve left". A lock replaces the previous set while touch is locked. */
function StatusLine({
  watch,
  score,
}: ScreenProps & {score: Score}): ReactElement {
  const {isTouchLocked} = watch.preferences;
  const clockTime = useClockTime();
  const previousSet = getCompletedSets(score).at(-1);
  const text = joinDetails([
    previousSet && !isTouchLocked ? formatSetScore(previousSet) : null,
    clockTime,
    watch.getString(SERVICE_COURT_RESOURCES[getServiceCourt(score)]),
  ]);

  return (
    <>
      {isTouchLocked && <Icon name="lock" />}
      <FittedText className="caption" text={text} />
    </>
  );
}
