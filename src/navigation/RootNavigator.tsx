import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { ToastHost } from '../components/ToastHost';
import { LockWarning } from '../features/auth/components/LockWarning';
import { PinnedAlert } from '../features/notifications/components/PinnedAlert';
import { useNotificationAlerts } from '../features/notifications/hooks/useNotificationAlerts';
import { UpdateRequest } from '../features/sync/components/UpdateRequest';
import { useOutboxToasts } from '../features/sync/hooks/useOutboxToasts';
import type { UserSession } from '../services/session/userSession';
import { useRecordActivity } from '../store/ActivityContext';
import { useProfile } from '../store/sessionHooks';
import { useUserSession } from '../store/UserSessionProvider';
import { useTheme } from '../theme/theme';
import type { Theme } from '../theme/theme';
import { CourierNavigator } from './CourierNavigator';
import { SupervisorNavigator } from './SupervisorNavigator';

/** Lets an entry point follow the signed-in user and the visible screen. */
export interface AppObservers {
  onSessionChange?: (session: UserSession | null) => void;
  onRouteChange?: (route: { name: string; params?: object } | undefined) => void;
}

function buildNavigationTheme({ scheme, colors, counter }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: { ...colors, primary: colors.accent, notification: counter.fill },
    fonts: DefaultTheme.fonts,
  };
}

function SessionAlerts(): null {
  useNotificationAlerts();
  useOutboxToasts();
  return null;
}

/** Everything that a signed-in user sees. A lock unmounts it, sheets and toasts included. */
export function RootNavigator({ onSessionChange, onRouteChange }: AppObservers): ReactElement {
  const session = useUserSession();
  const { role } = useProfile();
  const theme = useTheme();
  const recordActivity = useRecordActivity();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = buildNavigationTheme(theme);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    onSessionChange?.(session);
    return () => onSessionChange?.(null);
  }, [session, onSessionChange]);

  return (
    <NavigationContainer
      key={role}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        onRouteChange?.(navigationRef.getCurrentRoute());
      }}
      onStateChange={() => {
        recordActivity();
        onRouteChange?.(navigationRef.getCurrentRoute());
      }}
    >
      <SheetProvider>
        {role === 'courier' ? <CourierNavigator /> : <SupervisorNavigator />}
      </SheetProvider>
      <ToastHost>
        <PinnedAlert />
        <UpdateRequest />
        {/* Last, because any touch removes it, which would move a card below it. */}
        <LockWarning />
      </ToastHost>
      {/* A notification that launched the app navigates as soon as its handler subscribes. */}
      {isReady && <SessionAlerts />}
    </NavigationContainer>
  );
}
