import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function MatchDetailScene(): ReactElement {
  return <Screen title="MatchDetail" />;
}
