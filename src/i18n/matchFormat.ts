import {isTiebreakOnly, type MatchFormat} from '@wristpoint/domain';
import {joinDetails} from './joinDetails';
import type {Translator} from './translator';

/** Returns "Best of 3 · Golden point · Super tiebreak" or "Tiebreak only". */
export function formatMatchFormat(
  format: MatchFormat,
  translator: Translator,
): string {
  const matchLength = formatMatchLength(format, translator);
  if (isTiebreakOnly(format)) {
    return matchLength;
  }
  return joinDetails([
    matchLength,
    translator.translate(`format.deuceMode.${format.deuceMode}.name`),
    formatSetRules(format, translator),
  ]);
}

/** Returns "Best of 3", "1 set" or "Tiebreak only". */
export function formatMatchLength(
  format: MatchFormat,
  {translate}: Translator,
): string {
  return isTiebreakOnly(format)
    ? translate('format.tiebreakOnly.name')
    : translate(`format.bestOf.${format.bestOf}.name`);
}

/** Names the rules that differ from standard sets. Returns null when none does. */
export function formatSetRules(
  format: MatchFormat,
  {translate}: Translator,
): string | null {
  if (isTiebreakOnly(format)) {
    return translate('format.tiebreakOnly.name');
  }
  const ruleNames: string[] = [];
  if (format.setType !== 'standard') {
    ruleNames.push(translate(`format.setType.${format.setType}.name`));
  } else if (!format.tiebreakAt6) {
    ruleNames.push(translate('format.tiebreakAt6.disabledName'));
  }
  if (format.finalSet !== 'full') {
    ruleNames.push(translate(`format.finalSet.${format.finalSet}.name`));
  }
  return ruleNames.length === 0 ? null : joinDetails(ruleNames);
}
