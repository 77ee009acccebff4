import {
  type BySide,
  createScoreboard,
  DEFAULT_SIDE_NAMES,
  formatSetScores,
  getSideName,
  hasPlayStarted,
  replacePlayerName,
  type Scoreboard,
  type Side,
  type SideNames,
  type SpectatorView,
} from '@wristpoint/domain';
import type {Messages} from '../i18n';

/** Joins the parts that have text with a middle dot. */
export function joinTextParts(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns both side names, with the defaults "Me" and "Opp" translated. */
export function getDisplayNames(
  names: SideNames,
  messages: Messages,
): BySide<string> {
  function translateName(side: Side): string {
    return replacePlayerName(
      getSideName(names, side),
      DEFAULT_SIDE_NAMES[side],
      messages.defaultSideNames[side],
    );
  }

  return {A: translateName('A'), B: translateName('B')};
}

/** Returns "Set 2", "Tiebreak" or "Super tiebreak", or null once the match has ended. */
export function formatStage(
  {status, gameType, setNumber}: Scoreboard,
  messages: Messages,
): string | null {
  if (status !== 'in_progress') {
    return null;
  }
  return gameType === 'game'
    ? messages.formatSetNumber(setNumber)
    : messages[gameType];
}

/** Returns who won and how, or null while the match is in progress. */
export function formatResult(
  {status, winner}: Scoreboard,
  names: BySide<string>,
  messages: Messages,
): string | null {
  if (status === 'in_progress') {
    return null;
  }
  if (status === 'time_expired') {
    const outcome =
      winner === null ? messages.draw : messages.formatWin(names[winner]);
    return joinTextParts([outcome, messages.outOfTime]);
  }
  if (winner === null) {
    return messages.unfinished;
  }
  return status === 'retired'
    ? messages.formatWinByRetirement(names[winner])
    : messages.formatWin(names[winner]);
}

/** Returns the score on one line, for link previews and screen readers. */
export function formatMatchSummary(
  view: SpectatorView,
  messages: Messages,
): string {
  if (view.state === null || !hasPlayStarted(view.state)) {
    return messages.waitingForFirstPoint;
  }
  const scoreboard = createScoreboard(view.state);
  const setScores = formatSetScores(view.state.sets);
  const result = formatResult(
    scoreboard,
    getDisplayNames(view, messages),
    messages,
  );
  if (result !== null) {
    return joinTextParts([result, setScores]);
  }
  const {points, keyPoint} = scoreboard;
  return joinTextParts([
    setScores,
    `${points.A}-${points.B}`,
    keyPoint && messages.keyPoints[keyPoint],
  ]);
}
