import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function BackupScene(): ReactElement {
  return <Screen title="Backup" />;
}
