import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function HistoryScene(): ReactElement {
  return <Screen title="History" isTab />;
}
