import type {Scoreboard, Sport} from '@wristpoint/domain';
import {joinDetails} from './joinDetails';
import {formatEarlyEnding} from './matchEnding';
import type {Translator} from './translator';

/** Returns "Padel · Set 2", "Padel · Tiebreak", "Padel · Retired", or "Padel" once completed. */
export function formatMatchStage(
  sport: Sport,
  scoreboard: Scoreboard,
  translator: Translator,
): string {
  return joinDetails([
    translator.translate(`score.sports.${sport}`),
    formatStage(scoreboard, translator),
  ]);
}

function formatStage(
  {status, gameType, setNumber}: Scoreboard,
  translator: Translator,
): string | null {
  if (status !== 'in_progress') {
    return formatEarlyEnding(status, translator);
  }
  return gameType === 'game'
    ? translator.translate('score.setNumber', {number: setNumber})
    : translator.translate(`score.gameTypes.${gameType}`);
}
