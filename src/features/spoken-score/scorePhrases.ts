// The sentences that state a score.
import {
  type BySide,
  countGamePoints,
  countSetsWon,
  getAdvantageSide,
  getCompletedSets,
  getLastSet,
  getLeadingSide,
  getOtherSide,
  isDecidingPoint,
  isDeuce,
  isSetPlayed,
  type Score,
  type SetScore,
} from '@wristpoint/domain';

import type {Translate} from '../../i18n/translator';

const POINT_NAMES_BELOW_FORTY = ['love', 'fifteen', 'thirty'] as const;

export interface CallContext {
  names: BySide<string>;
  translate: Translate;
}

/** States the points of the game in play, or between games the games or sets. */
export function listScorePhrases(score: Score, context: CallContext): string[] {
  if (countGamePoints(score) > 0) {
    return listPointPhrases(score, context);
  }
  const {translate} = context;
  const set = getLastSet(score.sets);
  if (isSetPlayed(set)) {
    const games = formatLead('games', {A: set.gamesA, B: set.gamesB}, context);
    return score.inTiebreak
      ? [games, translate('score.gameTypes.tiebreak')]
      : [games];
  }
  const sets = formatSets(getCompletedSets(score), context);
  return score.inTiebreak
    ? [sets, translate('score.gameTypes.matchTiebreak')]
    : [sets];
}

function formatSets(completedSets: SetScore[], context: CallContext): string {
  if (completedSets.length === 0) {
    return context.translate('spokenScore.loveAll');
  }
  const setCounts = {
    A: countSetsWon(completedSets, 'A'),
    B: countSetsWon(completedSets, 'B'),
  };
  return formatLead('sets', setCounts, context);
}

function listPointPhrases(score: Score, context: CallContext): string[] {
  const {names, translate} = context;
  const pointCounts = {
    A: score.currentGamePointsA,
    B: score.currentGamePointsB,
  };
  const advantageSide = getAdvantageSide(score);

  if (score.inTiebreak) {
    return [formatLead('tiebreakPoints', pointCounts, context)];
  }
  if (advantageSide !== null) {
    return [translate('spokenScore.advantage', {name: names[advantageSide]})];
  }
  if (isDecidingPoint(score)) {
    return [
      translate('spokenScore.deuce'),
      translate(`format.deuceMode.${score.format.deuceMode}.name`),
    ];
  }
  if (isDeuce(score)) {
    return [translate('spokenScore.deuce')];
  }
  const server = formatPointName(pointCounts[score.server], translate);
  const receiver = formatPointName(
    pointCounts[getOtherSide(score.server)],
    translate,
  );
  return [
    server === receiver
      ? translate('spokenScore.pointsAll', {points: server})
      : `${server} ${receiver}`,
  ];
}

function formatPointName(pointCount: number, translate: Translate): string {
  return translate(
    `spokenScore.points.${POINT_NAMES_BELOW_FORTY[pointCount] ?? 'forty'}`,
  );
}

/** An umpire calls these counts with the higher one first, and names the leader. */
function formatLead(
  unit: 'tiebreakPoints' | 'games' | 'sets',
  counts: BySide<number>,
  {names, translate}: CallContext,
): string {
  const leader = getLeadingSide(counts.A, counts.B);
  if (leader === null) {
    return translate(`spokenScore.${unit}.level`, {count: counts.A});
  }
  const trailingCount = counts[getOtherSide(leader)];
  return translate(`spokenScore.${unit}.lead`, {
    count: counts[leader],
    trailingCount:
      trailingCount === 0
        ? translate(`spokenScore.${unit}.none`)
        : trailingCount,
    name: names[leader],
  });
}
