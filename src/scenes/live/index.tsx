import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function LiveScene(): ReactElement {
  return <Screen title="Live" isTab />;
}
