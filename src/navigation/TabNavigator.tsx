import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabRoutes } from './routes';
import { FuelMixScreen } from '../features/fuelMix/FuelMixScreen';
import { LogbookScreen } from '../features/logbook/LogbookScreen';
import { ResultsScreen } from '../features/results/ResultsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TrackDayScreen } from '../features/trackDay/TrackDayScreen';
import { TabBar } from '../layouts/TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Results', label: 'Results', icon: 'gauge', component: ResultsScreen },
  { name: 'TrackDay', label: 'Track day', icon: 'trackDay', component: TrackDayScreen },
  { name: 'Logbook', label: 'Logbook', icon: 'logbook', component: LogbookScreen },
  { name: 'FuelMix', label: 'Fuel mix', icon: 'fuel', component: FuelMixScreen },
  { name: 'Settings', label: 'Settings', icon: 'settings', component: SettingsScreen },
] as const;

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={TABS} />}>
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
