import type {ReactElement} from 'react';

import logoUrl from '../../src/assets/logo.svg';

export function Wordmark(): ReactElement {
  return (
    <span className="wordmark">
      <img src={logoUrl} alt="" draggable={false} />
      Wristpoint
    </span>
  );
}
