import {listPlayerNames, type MatchRecord} from '@wristpoint/domain';

import {formatSideName} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';

/** True when the user's side is displayed as "Me", alone or within a pair. */
export function hasFirstPersonName(
  match: MatchRecord,
  translator: Translator,
): boolean {
  if (match.userSide === null) {
    return false;
  }
  const sideName = formatSideName(match, match.userSide, translator);
  const firstPersonName = translator.translate('score.defaultSideNames.A');
  return listPlayerNames(sideName.toLowerCase()).includes(
    firstPersonName.toLowerCase(),
  );
}
