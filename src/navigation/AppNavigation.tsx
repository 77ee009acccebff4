import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useSpeechFailureNotice} from '../scenes/common/useSpeechFailureNotice';
import {useSignInRedirect} from '../scenes/sign-in/useSignInRedirect';
import {colors} from '../theme';
import type {StackRoutes} from './routes';
import {StackNavigator} from './StackNavigator';
import {useDeepLinks} from './useDeepLinks';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export function AppNavigation(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useDeepLinks(navigationRef);
  useSignInRedirect(navigationRef);
  useSpeechFailureNotice();

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <StackNavigator />
    </NavigationContainer>
  );
}
