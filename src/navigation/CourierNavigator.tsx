import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { RingScanHost } from '../features/delivery/components/RingScanHost';
import { ProofScreen } from '../features/delivery/screens/ProofScreen';
import { ScanRunScreen } from '../features/delivery/screens/ScanRunScreen';
import { ScanScreen } from '../features/delivery/screens/ScanScreen';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { VisitDetailScreen } from '../features/history/screens/VisitDetailScreen';
import { IncidentScreen } from '../features/incidents/screens/IncidentScreen';
import { OrderDetailScreen } from '../features/orders/screens/OrderDetailScreen';
import { OrdersScreen } from '../features/orders/screens/OrdersScreen';
import { ProductivityScreen } from '../features/productivity/screens/ProductivityScreen';
import { ScannerTestScreen } from '../features/settings/screens/ScannerTestScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import type { StackScreenProps, TabParamList } from '../types/navigation';
import { RoleStack, Stack } from './RoleStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function CourierTabs({ navigation }: StackScreenProps<'CourierTabs'>): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onScanPress={() => navigation.navigate('Scan')} />}
    >
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Productivity" component={ProductivityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function CourierNavigator(): ReactElement {
  return (
    <>
      <RoleStack>
        <Stack.Screen name="CourierTabs" component={CourierTabs} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="ScanRun" component={ScanRunScreen} />
        {/* The iOS back swipe would compete with signature strokes. */}
        <Stack.Screen name="Proof" component={ProofScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Incident" component={IncidentScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="ScannerTest" component={ScannerTestScreen} />
      </RoleStack>
      <RingScanHost />
    </>
  );
}
