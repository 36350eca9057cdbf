import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CycleDetailScreen } from '../features/dashboard/screens/CycleDetailScreen';
import { CycleOrdersScreen } from '../features/dashboard/screens/CycleOrdersScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { OutOfZoneDeliveriesScreen } from '../features/dashboard/screens/OutOfZoneDeliveriesScreen';
import { ReviewDetailScreen } from '../features/review/screens/ReviewDetailScreen';
import { ReviewGroupScreen } from '../features/review/screens/ReviewGroupScreen';
import { ReviewScreen } from '../features/review/screens/ReviewScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { CourierOrdersScreen } from '../features/team/screens/CourierOrdersScreen';
import { CustomerBillsScreen } from '../features/team/screens/CustomerBillsScreen';
import { MoveOrdersScreen } from '../features/team/screens/MoveOrdersScreen';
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
      <Stack.Screen name="CourierOrders" component={CourierOrdersScreen} />
      <Stack.Screen name="MoveOrders" component={MoveOrdersScreen} />
      <Stack.Screen name="CustomerBills" component={CustomerBillsScreen} />
      <Stack.Screen name="CycleDetail" component={CycleDetailScreen} />
      <Stack.Screen name="CycleOrders" component={CycleOrdersScreen} />
      <Stack.Screen name="OutOfZoneDeliveries" component={OutOfZoneDeliveriesScreen} />
      <Stack.Screen name="ReviewGroup" component={ReviewGroupScreen} />
      <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
      <Stack.Screen name="SendAlert" component={SendAlertScreen} />
    </RoleStack>
  );
}
