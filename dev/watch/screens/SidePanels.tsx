import {
  countSetsWon,
  formatGamePoints,
  getAdvantageSide,
  getCompletedSets,
  getDoublesServerNumber,
  getKeyPoint,
  getLastSet,
  getSideName,
  replayPointLog,
  type Side,
  SIDES,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {FittedText} from '../components/FittedText';
import type {ScoreInput} from '../input/useScoreInput';
import type {MatchScreenProps} from '../useWatchViewModel';

interface SidePanelsProps extends MatchScreenProps {
  /** Without it, a touch does nothing. */
  input?: ScoreInput;
}

/** Draws the two halves of the scoreboard. Side A is the top half. */
export function SidePanels(props: SidePanelsProps): ReactElement[] {
  return SIDES.map(side => <SidePanel key={side} side={side} {...props} />);
}

function SidePanel({
  watch,
  match,
  side,
  input,
}: SidePanelsProps & {side: Side}): ReactElement {
  const {getString} = watch;
  const score = replayPointLog(match);
  const name = watch.getNameLabel(getSideName(match, side));
  const points = formatGamePoints(score, side);
  const {gamesA, gamesB} = getLastSet(score.sets);
  const gameCount = side === 'A' ? gamesA : gamesB;
  const setCount = countSetsWon(getCompletedSets(score), side);
  const isServing = score.server === side;
  const playerNumber = match.isDoubles ? getDoublesServerNumber(score) : null;
  const servingDescription =
    playerNumber === null
      ? getString('serving_description')
      : getString('serving_player_description', playerNumber);
  // A key point takes the banner, so the advantage moves to the name.
  const hasAdvantageLabel =
    getAdvantageSide(score) === side && getKeyPoint(score) !== null;

  return (
    <button
      className="side-panel"
      data-side={side}
      aria-label={getString(
        'side_score_description',
        name,
        points,
        gameCount,
        setCount,
      )}
      aria-description={isServing ? servingDescription : undefined}
      aria-disabled
      {...input?.getPressProps(side)}>
      <span className="side-name">
        {isServing && <span className="server-marker">{playerNumber}</span>}
        <FittedText
          key={String(isServing)}
          text={hasAdvantageLabel ? getString('advantage_label', name) : name}
        />
      </span>
      <span key={points} className="side-points">
        {points}
      </span>
      <span className="side-count sets">
        {setCount}
        <FittedText text={getString('sets')} />
      </span>
      <span className="side-count games">
        {gameCount}
        <FittedText text={getString('games')} />
      </span>
    </button>
  );
}
