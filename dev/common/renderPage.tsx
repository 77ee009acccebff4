import './base.css';

import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import logoUrl from '../../src/assets/logo.svg';

/** Renders the page once the fonts have loaded, because some components measure their text. */
export async function renderPage(
  createContent: () => Promise<ReactElement>,
): Promise<void> {
  const container = document.createElement('div');
  container.id = 'root';
  document.body.append(container);

  await Promise.all(Array.from(document.fonts, font => font.load()));
  const content = await createContent().catch(renderError);
  createRoot(container).render(
    <>
      <link rel="icon" href={logoUrl} />
      {content}
    </>,
  );
}

function renderError(error: Error): ReactElement {
  console.error(error);
  return (
    <p role="alert" className="page-error">
      {error.message}
    </p>
  );
}
