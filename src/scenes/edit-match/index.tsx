import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function EditMatchScene(): ReactElement {
  return <Screen title="EditMatch" />;
}
