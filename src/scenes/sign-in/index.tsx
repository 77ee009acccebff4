import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function SignInScene(): ReactElement {
  return <Screen title="SignIn" />;
}
