import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function SpectatorViewScene(): ReactElement {
  return <Screen title="SpectatorView" />;
}
