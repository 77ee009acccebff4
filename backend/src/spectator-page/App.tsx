/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {Language} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {CodeEntryPage} from './code-entry/CodeEntryPage';
import {ErrorPage} from './ErrorPage';
import {MESSAGES, MessagesContext} from './i18n';
import {MatchPage} from './match/MatchPage';
import type {SpectatorPage} from './page';

export const ROOT_ELEMENT_ID = 'root';

export interface AppProps {
  page: SpectatorPage;
  language: Language;
}

/** Rendered on the server, then hydrated in the browser with the same props. */
export function App({page, language}: AppProps): VNode {
  return (
    <MessagesContext.Provider value={MESSAGES[language]}>
      <PageContent page={page} />
    </MessagesContext.Provider>
  );
}

function PageContent({page}: {page: SpectatorPage}): VNode {
  switch (page.kind) {
    case 'match':
      return <MatchPage initialView={page.view} />;
    case 'codeEntry':
      return <CodeEntryPage initialError={null} />;
    case 'notFound':
      return <CodeEntryPage initialError="notFound" />;
    case 'rateLimited':
    case 'unavailable':
      return <ErrorPage kind={page.kind} />;
  }
}
