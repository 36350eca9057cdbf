import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { PhotoViewerScreen } from '../features/orders/screens/PhotoViewerScreen';
import { SyncQueueScreen } from '../features/sync/screens/SyncQueueScreen';
import type { RootStackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * A role's own screens, followed by those that both roles have. No screen is presented as a
 * native modal, which on iOS would cover sheets and toasts.
 */
export function RoleStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {children}
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // From iOS 26 the back swipe starts anywhere, and would take the pan of a photo.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
