import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function WidgetGuideScene(): ReactElement {
  return <Screen title="WidgetGuide" />;
}
