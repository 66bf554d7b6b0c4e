import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CadenceScreen } from '@/screens/cadence/CadenceScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { MetronomeScreen } from '@/screens/metronome/MetronomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Metronome" component={MetronomeScreen} />
      <Tabs.Screen name="Cadence" component={CadenceScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
