import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { ReviewDetailScreen } from '../features/review/screens/ReviewDetailScreen';
import { ReviewScreen } from '../features/review/screens/ReviewScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SendAlertScreen } from '../features/team/screens/SendAlertScreen';
import { TeamOrderDetailScreen } from '../features/team/screens/TeamOrderDetailScreen';
import { TeamOrdersScreen } from '../features/team/screens/TeamOrdersScreen';
import { TeamScreen } from '../features/team/screens/TeamScreen';
import type { TabParamList } from '../types/navigation';
import { RoleStack, Stack } from './RoleStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function SupervisorTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function SupervisorNavigator(): ReactElement {
  return (
    <RoleStack>
      <Stack.Screen name="SupervisorTabs" component={SupervisorTabs} />
      <Stack.Screen name="OrderDetail" component={TeamOrderDetailScreen} />
      <Stack.Screen name="TeamOrders" component={TeamOrdersScreen} />
      <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
      <Stack.Screen name="SendAlert" component={SendAlertScreen} />
    </RoleStack>
  );
}
