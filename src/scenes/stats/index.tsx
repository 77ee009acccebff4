import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function StatsScene(): ReactElement {
  return <Screen title="Stats" isTab />;
}
