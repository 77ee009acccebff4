import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function NewMatchScene(): ReactElement {
  return <Screen title="NewMatch" />;
}
