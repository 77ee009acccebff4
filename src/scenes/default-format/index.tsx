import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function DefaultFormatScene(): ReactElement {
  return <Screen title="DefaultFormat" />;
}
