import {NavigationContainer} from '@react-navigation/native';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {act} from '@testing-library/react-native';
import {playTestMatch} from '@wristpoint/domain/testing';
import {Profiler} from 'react';
import {Provider} from 'react-redux';

import {renderComponent} from '../components/testing/renderComponent';
import {databaseApi} from '../features/store/databaseApi';
import {ServicesContext} from '../features/store/ServicesContext';
import {createTestResults} from '../testing/testResults';
import {startTestRuntime} from '../testing/testRuntime';
import {HistoryScene} from './history';
import {LiveScene} from './live';
import {SettingsScene} from './settings';
import {StatsScene} from './stats';

const Tab = createBottomTabNavigator();

/** Mounts all four tabs, each inside a Profiler whose id is the name of the tab. */
async function renderProfiledTabs({store, services}, onRender) {
  await renderComponent(
    <Provider store={store}>
      <ServicesContext value={services}>
        <NavigationContainer>
          <Tab.Navigator
            tabBar={() => null}
            screenOptions={{lazy: false, headerShown: false}}
            screenLayout={({route, children}) => (
              <Profiler id={route.name} onRender={onRender}>
                {children}
              </Profiler>
            )}>
            <Tab.Screen name="Live" component={LiveScene} />
            <Tab.Screen name="History" component={HistoryScene} />
            <Tab.Screen name="Stats" component={StatsScene} />
            <Tab.Screen name="Settings" component={SettingsScene} />
          </Tab.Navigator>
        </NavigationContainer>
      </ServicesContext>
    </Provider>,
  );
  await act(() =>
    Promise.all(store.dispatch(databaseApi.util.getRunningQueriesThunk())),
  );
}

it('re-renders Live and no other tab for a new point', async () => {
  const runtime = await startTestRuntime({
    records: createTestResults(3),
    isPremium: true,
  });
  await runtime.sendFromWatch(playTestMatch('A'));
  const renderedTabNames = new Set();
  await renderProfiledTabs(runtime, tabName => renderedTabNames.add(tabName));
  expect(renderedTabNames.size).toBe(4);
  renderedTabNames.clear();

  await act(() => runtime.sendFromWatch(playTestMatch('AB')));

  expect([...renderedTabNames]).toEqual(['Live']);
});
