import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function FollowMatchScene(): ReactElement {
  return <Screen title="FollowMatch" />;
}
