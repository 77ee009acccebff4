import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function SettingsScene(): ReactElement {
  return <Screen title="Settings" isTab />;
}
