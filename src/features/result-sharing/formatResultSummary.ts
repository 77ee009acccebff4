import {
  formatSetScores,
  getSideName,
  type MatchSummary,
} from '@wristpoint/domain';

import {formatMatchDate} from '../../i18n/dates';
import {joinDetails} from '../../i18n/joinDetails';
import {formatMatchEnding} from '../../i18n/matchEnding';
import {formatSharedSideNames} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';

/** Returns the shared text of a result. Sides and sets are written side A first. */
export function formatResultSummary(
  match: MatchSummary,
  userName: string,
  translator: Translator,
): string {
  const {translate} = translator;
  const names = formatSharedSideNames(match, userName, translator);
  const lines = [
    translate('matchDetail.share.sides', {...names}),
    formatSetScores(match.sets),
    match.winner &&
      translate('matchDetail.share.winner', {
        name: getSideName(names, match.winner),
      }),
    joinDetails([
      translate(`score.sports.${match.sport}`),
      formatMatchDate(match, 'long', translator),
      formatMatchEnding(match, translator),
    ]),
    translate('matchDetail.share.signature'),
  ];
  return lines.filter(Boolean).join('\n');
}
