import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function OpponentMatchesScene(): ReactElement {
  return <Screen title="OpponentMatches" />;
}
