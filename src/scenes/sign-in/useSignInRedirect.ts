import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {selectIsSharingPaused} from '../../features/spectator/sharingSlice';
import {useAppSelector} from '../../features/store/hooks';
import type {StackRoutes} from '../../navigation/routes';

/** Opens Sign in when a share loses its session. The share screen shows the form by itself. */
export function useSignInRedirect(
  navigation: NavigationContainerRef<StackRoutes>,
): void {
  const isSharingPaused = useAppSelector(selectIsSharingPaused);

  useEffect(() => {
    if (
      isSharingPaused &&
      navigation.getCurrentRoute()?.name !== 'ShareMatch'
    ) {
      navigation.navigate('SignIn');
    }
  }, [isSharingPaused, navigation]);
}
