import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function PhoneScoringScene(): ReactElement {
  return <Screen title="PhoneScoring" />;
}
