import {
  type BySide,
  DEFAULT_SIDE_NAMES,
  listPlayerNames,
  type MatchSummary,
} from '@wristpoint/domain';

import {formatSharedSideNames} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';

/** Spells out what a speech engine would misread: "Opp", and the separator of a pair. */
export function formatSpokenNames(
  match: MatchSummary,
  userName: string,
  translator: Translator,
): BySide<string> {
  const {translate} = translator;
  const {sideAName, sideBName} = formatSharedSideNames(
    match,
    userName,
    translator,
  );

  function formatSpokenName(sideName: string): string {
    return listPlayerNames(sideName)
      .map(name =>
        name === DEFAULT_SIDE_NAMES.B
          ? translate('spokenScore.opponent')
          : name,
      )
      .join(` ${translate('spokenScore.and')} `);
  }

  return {A: formatSpokenName(sideAName), B: formatSpokenName(sideBName)};
}
