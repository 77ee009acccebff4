import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../features/store/ServicesContext';
import {parseDeepLink} from './deepLink';
import type {StackRoutes} from './routes';

type Navigation = NavigationContainerRef<StackRoutes>;

/** Opens the link that launched the app, and each link that arrives later. */
export function useDeepLinks(navigation: Navigation): void {
  const {deepLinks, crashReporter} = useServices();

  useEffect(() => {
    deepLinks
      .getInitialUrl()
      .then(url => url !== null && openDeepLink(navigation, url))
      .catch(error => crashReporter.reportError(error));
    return deepLinks.addUrlListener(url => openDeepLink(navigation, url));
  }, [deepLinks, crashReporter, navigation]);
}

function openDeepLink(navigation: Navigation, url: string): void {
  const link = parseDeepLink(url);
  switch (link?.kind) {
    case 'history':
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'History'}));
      break;
    case 'match':
      navigation.navigate('MatchDetail', {matchId: link.matchId});
      break;
    case 'spectator':
      navigation.navigate('SpectatorView', {code: link.code});
      break;
  }
}
