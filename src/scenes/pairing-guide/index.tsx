import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function PairingGuideScene(): ReactElement {
  return <Screen title="PairingGuide" />;
}
