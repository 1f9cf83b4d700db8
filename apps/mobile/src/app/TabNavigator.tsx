import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CheckScreen } from '../features/check/CheckScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import { LabsScreen } from '../features/labs/LabsScreen';
import { LogScreen } from '../features/log/LogScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParams } from '../routes';
import { renderDiaryGate } from './DiaryGate';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Check" component={CheckScreen} />
      <Tab.Screen name="Log" component={LogScreen} layout={renderDiaryGate} />
      <Tab.Screen name="Insights" component={InsightsScreen} layout={renderDiaryGate} />
      <Tab.Screen name="Labs" component={LabsScreen} layout={renderDiaryGate} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
