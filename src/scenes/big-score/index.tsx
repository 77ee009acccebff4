import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function BigScoreScene(): ReactElement {
  return <Screen title="BigScore" />;
}
