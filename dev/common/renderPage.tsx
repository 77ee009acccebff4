import './base.css';

import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

import logoUrl from '../../src/assets/logo.svg';

export function renderPage(content: ReactNode): void {
  const container = document.createElement('div');
  container.id = 'root';
  document.body.append(container);
  createRoot(container).render(
    <>
      <link rel="icon" href={logoUrl} />
      {content}
    </>,
  );
}
