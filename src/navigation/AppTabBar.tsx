import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import type {IconName} from '../components/Icon';
import {TabBar} from '../components/TabBar';
import type {TranslationKey} from '../i18n/translator';
import {useTranslator} from '../i18n/TranslatorContext';
import type {TabRoutes} from './routes';

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  labelKey: TranslationKey;
}

const TABS: Tab[] = [
  {name: 'Live', icon: 'tennis-ball', labelKey: 'common.tabs.live'},
  {name: 'History', icon: 'history', labelKey: 'common.tabs.history'},
  {name: 'Stats', icon: 'chart-bar', labelKey: 'common.tabs.stats'},
  {name: 'Settings', icon: 'cog', labelKey: 'common.tabs.settings'},
];

export function AppTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const {translate} = useTranslator();

  function selectTab(name: keyof TabRoutes): void {
    const route = state.routes.find(candidate => candidate.name === name);
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <TabBar
      items={TABS.map(({name, icon, labelKey}) => ({
        icon,
        label: translate(labelKey),
        isSelected: state.routes[state.index]?.name === name,
        onPress: () => selectTab(name),
      }))}
    />
  );
}
