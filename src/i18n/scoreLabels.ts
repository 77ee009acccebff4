import type {Scoreboard, SetColumn, Side, SideNames} from '@wristpoint/domain';
import {formatSideName} from './sideNames';
import type {Translator} from './translator';

/** Returns the accessibility label of a result: the sides, the winner and every set. */
export function formatResultLabel(
  names: SideNames,
  result: {setColumns: SetColumn[]; winner: Side | null},
  translator: Translator,
): string {
  const {translate} = translator;
  const {setColumns, winner} = result;
  return joinSentences([
    translate('score.accessibility.sides', getNameValues(names, translator)),
    winner &&
      translate('score.accessibility.winner', {
        name: formatSideName(names, winner, translator),
      }),
    ...formatSetLabels(setColumns, translator),
  ]);
}

/** Returns the accessibility label of a scoreboard: the points, key point, server and sets. */
export function formatScoreboardLabel(
  names: SideNames,
  scoreboard: Scoreboard,
  translator: Translator,
): string {
  const {server, keyPoint, doublesServerNumber} = scoreboard;
  if (server === null) {
    return formatResultLabel(names, scoreboard, translator);
  }
  const {translate} = translator;
  const name = formatSideName(names, server, translator);
  return joinSentences([
    formatPointsLabel(names, scoreboard, translator),
    keyPoint && translate(`score.keyPoints.${keyPoint}`),
    doublesServerNumber === null
      ? translate('score.accessibility.server', {name})
      : translate('score.accessibility.doublesServer', {
          name,
          number: doublesServerNumber,
        }),
    ...formatSetLabels(scoreboard.setColumns, translator),
  ]);
}

function formatPointsLabel(
  names: SideNames,
  {advantageSide, points}: Scoreboard,
  translator: Translator,
): string {
  if (advantageSide !== null) {
    return translator.translate('score.accessibility.advantage', {
      name: formatSideName(names, advantageSide, translator),
    });
  }
  return translator.translate('score.accessibility.points', {
    ...getNameValues(names, translator),
    pointsA: points.A,
    pointsB: points.B,
  });
}

function formatSetLabels(
  columns: SetColumn[],
  {translate}: Translator,
): string[] {
  return columns.map(({values, tiebreakPoints}, setIndex) => {
    const setLabel = translate('score.accessibility.set', {
      number: setIndex + 1,
      ...values,
    });
    return tiebreakPoints === null
      ? setLabel
      : `${setLabel}, ${translate('score.accessibility.tiebreak', tiebreakPoints)}`;
  });
}

function getNameValues(
  names: SideNames,
  translator: Translator,
): {nameA: string; nameB: string} {
  return {
    nameA: formatSideName(names, 'A', translator),
    nameB: formatSideName(names, 'B', translator),
  };
}

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter(sentence => sentence !== null).join('. ');
}
