import {isFinishedStatus, type MatchState} from '@wristpoint/domain';
import {useState} from 'react';

export type Route =
  | 'home'
  | 'confirmReplace'
  | 'setup'
  | 'sideAName'
  | 'sideBName'
  | 'bestOf'
  | 'setType'
  | 'finalSet'
  | 'deuceMode'
  | 'scoreboard'
  | 'menu'
  | 'endMatch'
  | 'retiredSide'
  | 'confirmDiscard'
  | 'result';

export interface WatchNavigation {
  route: Route;
  openRoute(route: Route): void;
  /** Shows `route` directly above the home screen. */
  resetBackStack(route: Route): void;
  goBack(): void;
}

export function useWatchNavigation(initialRoute: Route): WatchNavigation {
  const [backStack, setBackStack] = useState([initialRoute]);
  return {
    route: backStack.at(-1) ?? 'home',
    openRoute: route => setBackStack([...backStack, route]),
    resetBackStack: route => setBackStack([route]),
    goBack: () => setBackStack(backStack.slice(0, -1)),
  };
}

/** Returns the screen that shows `match` in its current status. */
export function getMatchRoute(match: MatchState | null): Route {
  if (match === null || match.status === 'discarded') {
    return 'home';
  }
  return isFinishedStatus(match.status) ? 'result' : 'scoreboard';
}
