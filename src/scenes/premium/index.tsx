import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function PremiumScene(): ReactElement {
  return <Screen title="Premium" />;
}
