import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {BackupScene} from '../scenes/backup';
import {BigScoreScene} from '../scenes/big-score';
import {DefaultFormatScene} from '../scenes/default-format';
import {EditMatchScene} from '../scenes/edit-match';
import {FollowMatchScene} from '../scenes/follow-match';
import {MatchDetailScene} from '../scenes/match-detail';
import {NewMatchScene} from '../scenes/new-match';
import {OpponentMatchesScene} from '../scenes/opponent-matches';
import {PairingGuideScene} from '../scenes/pairing-guide';
import {PhoneScoringScene} from '../scenes/phone-scoring';
import {PremiumScene} from '../scenes/premium';
import {ShareMatchScene} from '../scenes/share-match';
import {SignInScene} from '../scenes/sign-in';
import {SpectatorViewScene} from '../scenes/spectator-view';
import {WidgetGuideScene} from '../scenes/widget-guide';
import {renderScreenLayout} from './renderScreenLayout';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PairingGuide" component={PairingGuideScene} />
      <Stack.Screen name="BigScore" component={BigScoreScene} />
      <Stack.Screen name="NewMatch" component={NewMatchScene} />
      <Stack.Screen name="PhoneScoring" component={PhoneScoringScene} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScene} />
      <Stack.Screen name="EditMatch" component={EditMatchScene} />
      <Stack.Screen name="OpponentMatches" component={OpponentMatchesScene} />
      <Stack.Screen name="Premium" component={PremiumScene} />
      <Stack.Screen name="DefaultFormat" component={DefaultFormatScene} />
      <Stack.Screen name="Backup" component={BackupScene} />
      <Stack.Screen name="WidgetGuide" component={WidgetGuideScene} />
      <Stack.Screen name="SignIn" component={SignInScene} />
      <Stack.Screen name="ShareMatch" component={ShareMatchScene} />
      <Stack.Screen name="FollowMatch" component={FollowMatchScene} />
      <Stack.Screen name="SpectatorView" component={SpectatorViewScene} />
    </Stack.Navigator>
  );
}
