import {
  getServiceCourt,
  listPlayerNames,
  type MatchSetup,
  type Score,
} from '@wristpoint/domain';

import {formatSideName} from '../../../i18n/sideNames';
import type {Translator} from '../../../i18n/translator';

/** Returns "Carlos serves from the left", or with `length` 'short', "Serve from the left". */
export function formatServe(
  match: MatchSetup,
  score: Score,
  length: 'short' | 'full',
  translator: Translator,
): string {
  const {translate} = translator;
  const court = getServiceCourt(score);
  if (court === 'receiverChoice') {
    return translate('phoneScoring.serve.receiverChoice');
  }
  if (length === 'short') {
    return translate(`phoneScoring.serve.short.${court}`);
  }
  const name = formatSideName(match, score.server, translator);
  const subject = score.server === match.userSide ? 'user' : 'named';
  return translate(`phoneScoring.serve.${subject}.${court}`, {
    name,
    count: listPlayerNames(name).length,
  });
}
