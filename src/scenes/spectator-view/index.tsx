import {type ReactElement, useState} from 'react';

import type {StackSceneProps} from '../../navigation/routes';
import {MatchLoader} from './MatchLoader';

export function SpectatorViewScene({
  route,
  navigation,
}: StackSceneProps<'SpectatorView'>): ReactElement {
  const {code} = route.params;
  const [retryCount, setRetryCount] = useState(0);

  /** Opens an empty form. The one below this screen, if any, holds the previous code. */
  function openCodeEntry(): void {
    navigation.popToTop();
    navigation.navigate('FollowMatch');
  }

  return (
    <MatchLoader
      // A second link changes `code` on the same screen. The key discards the previous match.
      key={`${code}:${retryCount}`}
      code={code}
      onRetry={() => setRetryCount(retryCount + 1)}
      onEnterCode={openCodeEntry}
      onBack={navigation.goBack}
    />
  );
}
