import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function ShareMatchScene(): ReactElement {
  return <Screen title="ShareMatch" />;
}
