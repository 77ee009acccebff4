/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {ComponentChildren, VNode} from 'preact';
import {useMessages} from '../i18n';
import {CODE_ENTRY_PATH, getAssetPath} from '../paths';

interface PageLayoutProps {
  code?: string;
  children: ComponentChildren;
}

export function PageLayout({code, children}: PageLayoutProps): VNode {
  const messages = useMessages();

  return (
    <div class="page">
      <header class="page__header">
        <a class="page__brand" href={CODE_ENTRY_PATH}>
          <img src={getAssetPath('logo.svg')} alt="" width={32} height={32} />
          {messages.appName}
        </a>
        {code !== undefined && (
          <p class="page__code">
            <span class="visually-hidden">{messages.matchCode} </span>
            {code}
          </p>
        )}
      </header>
      <main class="page__content">{children}</main>
    </div>
  );
}
