import {getSpectatorPagePath} from '@wristpoint/domain';
import type {Messages} from './i18n';
import {formatMatchSummary, getDisplayNames} from './match/matchText';
import type {SpectatorPage} from './page';
import {CODE_ENTRY_PATH} from './paths';

interface PageMetadata {
  title: string;
  description: string;
  path: string;
}

/** Returns the text and canonical path for the browser tab and for link previews. */
export function getPageMetadata(
  page: SpectatorPage,
  messages: Messages,
): PageMetadata {
  if (page.kind !== 'match') {
    return {...messages[page.kind], path: CODE_ENTRY_PATH};
  }
  const names = getDisplayNames(page.view, messages);
  return {
    title: messages.formatVersus(names.A, names.B),
    description: `${messages.sports[page.view.sport]} · ${formatMatchSummary(page.view, messages)}`,
    path: getSpectatorPagePath(page.view.code),
  };
}
