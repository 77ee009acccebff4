import {
  countGamePoints,
  getCompletedSets,
  getLastSet,
  getOtherSide,
  isSetPlayed,
  listPointWinners,
  listSetColumns,
  type MatchRecord,
  replayPointLog,
  type SetScore,
  type Side,
} from '@wristpoint/domain';

import type {Translator} from '../../i18n/translator';
import type {CallType} from './callType';
import {type CallContext, listScorePhrases} from './scorePhrases';
import {formatSpokenNames} from './spokenNames';

/** Returns the umpire's words for `match`. A non-blank `userName` replaces "Me". */
export function formatCall(
  callType: CallType,
  match: MatchRecord,
  userName: string,
  translator: Translator,
): string {
  const context = {
    names: formatSpokenNames(match, userName, translator),
    translate: translator.translate,
  };
  return listCallPhrases(callType, match, context)
    .map(capitalizePhrase)
    .join('. ');
}

function listCallPhrases(
  callType: CallType,
  match: MatchRecord,
  context: CallContext,
): string[] {
  switch (callType) {
    case 'point':
      return listLastPointPhrases(match, context);
    case 'correction':
      return [
        context.translate('spokenScore.correction'),
        ...listScorePhrases(replayPointLog(match), context),
      ];
    case 'score':
      return listScorePhrases(replayPointLog(match), context);
    case 'result':
      return listResultPhrases(match, context);
  }
}

function listLastPointPhrases(
  match: MatchRecord,
  context: CallContext,
): string[] {
  const {names, translate} = context;
  const score = replayPointLog(match);
  const scorePhrases = listScorePhrases(score, context);
  const pointWinner = listPointWinners(match).at(-1);
  if (pointWinner === undefined || countGamePoints(score) > 0) {
    return scorePhrases;
  }

  const name = names[pointWinner];
  if (isSetPlayed(getLastSet(score.sets))) {
    return [translate('spokenScore.game', {name}), ...scorePhrases];
  }
  return [
    translate('spokenScore.set', {name}),
    formatSetResults(getCompletedSets(score).slice(-1), pointWinner, context),
    ...scorePhrases,
  ];
}

function listResultPhrases(
  {status, winner, sets}: MatchRecord,
  context: CallContext,
): string[] {
  const {names, translate} = context;
  if (winner === null) {
    return [translate('spokenScore.draw')];
  }
  const name = names[winner];
  if (status === 'completed') {
    return [
      translate('spokenScore.match', {name}),
      formatSetResults(sets, winner, context),
    ];
  }
  return [
    translate(
      status === 'retired' ? 'spokenScore.retired' : 'spokenScore.timeExpired',
      {name},
    ),
  ];
}

/** Lists `completedSets` with the games of `winner` first. */
function formatSetResults(
  completedSets: SetScore[],
  winner: Side,
  {translate}: CallContext,
): string {
  function formatCount(count: number): string {
    return count === 0 ? translate('spokenScore.games.none') : String(count);
  }

  return listSetColumns(completedSets, 'completed')
    .map(({values}) =>
      translate('spokenScore.setResult', {
        winnerCount: formatCount(values[winner]),
        loserCount: formatCount(values[getOtherSide(winner)]),
      }),
    )
    .join(', ');
}

function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}
