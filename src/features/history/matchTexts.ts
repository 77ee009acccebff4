// Converts the editable fields of a match between their stored and typed forms.
import {
  DEFAULT_SIDE_NAMES,
  normalizeSideNames,
  replacePlayerName,
  type SideNames,
  SIDES,
} from '@wristpoint/domain';

import {formatSideNames} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';

export interface MatchTexts extends SideNames {
  notes: string;
}

export function formatMatchTexts(
  stored: MatchTexts,
  translator: Translator,
): MatchTexts {
  return {...formatSideNames(stored, translator), notes: stored.notes};
}

export function parseMatchTexts(
  typed: MatchTexts,
  translator: Translator,
): MatchTexts {
  return {
    ...parseSideNames(typed, translator),
    notes: typed.notes.replace(/\r\n?/g, '\n').trim(),
  };
}

/** An empty name, and the translation of a default name, become the stored default. */
export function parseSideNames(
  typed: SideNames,
  translator: Translator,
): SideNames {
  return normalizeSideNames({
    sideAName: parseSideName(typed.sideAName, translator),
    sideBName: parseSideName(typed.sideBName, translator),
  });
}

function parseSideName(typedName: string, {translate}: Translator): string {
  return SIDES.reduce(
    (name, side) =>
      replacePlayerName(
        name,
        translate(`score.defaultSideNames.${side}`),
        DEFAULT_SIDE_NAMES[side],
      ),
    typedName,
  );
}
