import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParamList } from '@/constants/routes';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { JournalScreen } from '@/features/journal/screens/JournalScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { useNotificationTaps } from '@/features/reminders/useNotificationTaps';
import { ToolsHubScreen } from '@/features/tools/screens/ToolsHubScreen';
import { HasTabBarContext } from '@/hooks/useBottomInset';
import { PlannerTab } from './PlannerTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useNotificationTaps();
  return (
    <HasTabBarContext value>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Tools" component={ToolsHubScreen} />
        <Tabs.Screen name="Planner" component={PlannerTab} />
        <Tabs.Screen name="Journal" component={JournalScreen} />
        <Tabs.Screen name="Library" component={LibraryScreen} />
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}
