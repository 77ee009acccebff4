import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {MatchSource} from '@wristpoint/domain';

export type TabRoutes = {
  Live: undefined;
  History: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PairingGuide: undefined;
  BigScore: {source: MatchSource};
  NewMatch: undefined;
  PhoneScoring: undefined;
  MatchDetail: {matchId: string};
  EditMatch: {matchId: string};
  OpponentMatches: {opponentName: string};
  Premium: undefined;
  DefaultFormat: undefined;
  Backup: undefined;
  WidgetGuide: undefined;
  SignIn: undefined;
  ShareMatch: {source: MatchSource};
  FollowMatch: undefined;
  SpectatorView: {code: string};
};

export type StackSceneProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** A tab's navigation object also has the actions of the stack around it. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
