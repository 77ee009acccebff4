import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {HistoryScene} from '../scenes/history';
import {LiveScene} from '../scenes/live';
import {SettingsScene} from '../scenes/settings';
import {StatsScene} from '../scenes/stats';
import {AppTabBar} from './AppTabBar';
import {renderScreenLayout} from './renderScreenLayout';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}
      tabBar={props => <AppTabBar {...props} />}>
      <Tab.Screen name="Live" component={LiveScene} />
      <Tab.Screen name="History" component={HistoryScene} />
      <Tab.Screen name="Stats" component={StatsScene} />
      <Tab.Screen name="Settings" component={SettingsScene} />
    </Tab.Navigator>
  );
}
