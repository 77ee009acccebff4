import {foldText, listPlayerNames, type MatchRecord} from '../match';

/** Returns the text that a search scans: one line for each player, and one for the notes. */
export function createSearchText(
  match: Pick<MatchRecord, 'sideAName' | 'sideBName' | 'notes'>,
): string {
  return [
    ...listPlayerNames(match.sideAName),
    ...listPlayerNames(match.sideBName),
    match.notes,
  ]
    .map(createSearchLine)
    .join('');
}

/** Folds `text` and delimits it with line feeds, which folded text never contains. */
export function createSearchLine(text: string): string {
  return `\n${foldText(text)}\n`;
}

/** Returns the folded words of `query`, without the separators between the players of a pair. */
export function listSearchTerms(query: string): string[] {
  return listPlayerNames(foldText(query)).flatMap(part => part.split(' '));
}
