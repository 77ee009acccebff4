/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {renderToString} from 'preact-render-to-string';
import {App, type AppProps, ROOT_ELEMENT_ID} from './App';
import {MESSAGES} from './i18n';
import {getPageMetadata} from './pageMetadata';
import {getAssetPath} from './paths';

interface RenderOptions extends AppProps {
  /** The server's public origin. Link previews need absolute URLs. */
  publicUrl: string;
}

export function renderSpectatorPage(options: RenderOptions): string {
  return `<!doctype html>${renderToString(<HtmlDocument {...options} />)}`;
}

function HtmlDocument({page, language, publicUrl}: RenderOptions): VNode {
  const messages = MESSAGES[language];
  const {title, description, path} = getPageMetadata(page, messages);
  const previewImageUrl = new URL(getAssetPath('link-preview.png'), publicUrl);
  const appProps: AppProps = {page, language};

  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>{`${title} · ${messages.appName}`}</title>
        <meta name="description" content={description} />
        <meta name="robots" content="noindex" />
        <meta name="color-scheme" content="dark" />
        <meta name="theme-color" content="#000000" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content={messages.appName} />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description} />
        <meta property="og:url" content={new URL(path, publicUrl).href} />
        <meta property="og:image" content={previewImageUrl.href} />
        <meta name="twitter:card" content="summary_large_image" />
        <link rel="icon" type="image/svg+xml" href={getAssetPath('logo.svg')} />
        <link rel="stylesheet" href={getAssetPath('page.css')} />
        <script defer src={getAssetPath('client.js')} />
      </head>
      <body>
        <div id={ROOT_ELEMENT_ID} data-props={JSON.stringify(appProps)}>
          <App {...appProps} />
        </div>
      </body>
    </html>
  );
}
