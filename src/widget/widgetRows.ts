import {
  formatSetScores,
  getMatchOutcome,
  type MatchSummary,
} from '@wristpoint/domain';

import {formatMatchDate} from '../i18n/dates';
import {joinDetails} from '../i18n/joinDetails';
import {formatEarlyEnding} from '../i18n/matchEnding';
import {formatSideName} from '../i18n/sideNames';
import type {Translator} from '../i18n/translator';

export const WIDGET_ROW_COUNT = 3;

/** The texts of one result in the widget. */
export interface WidgetRow {
  matchId: string;
  isWin: boolean;
  outcomeInitial: string;
  title: string;
  details: string;
  score: string;
  accessibilityLabel: string;
}

export function createWidgetRow(
  match: MatchSummary,
  translator: Translator,
): WidgetRow {
  const {translate} = translator;
  const outcome = getMatchOutcome(match);
  const title = formatTitle(match, translator);
  const score = formatSetScores(match.sets);
  const details = joinDetails([
    translate(`score.sports.${match.sport}`),
    formatMatchDate(match, 'short', translator),
    formatEarlyEnding(match.status, translator),
  ]);

  return {
    matchId: match.id,
    isWin: outcome === 'win',
    outcomeInitial: translate(`score.outcomeInitials.${outcome}`),
    title,
    details,
    score,
    accessibilityLabel: [
      translate(`score.outcomes.${outcome}`),
      title,
      score,
      details,
    ].join(', '),
  };
}

/** The score lists side A first, so the opponent alone is enough only when the user is side A. */
function formatTitle(match: MatchSummary, translator: Translator): string {
  const nameA = formatSideName(match, 'A', translator);
  const nameB = formatSideName(match, 'B', translator);
  return match.userSide === 'A'
    ? nameB
    : translator.translate('widget.bothSides', {nameA, nameB});
}
