import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PhotoCameraHost } from './src/components/camera/PhotoCameraHost';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemedStatusBar } from './src/components/ThemedStatusBar';
import { AuthGate } from './src/features/auth/components/AuthGate';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppObservers } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';
import { DevicePreferencesProvider } from './src/store/DevicePreferencesContext';
import { PlatformProvider } from './src/store/PlatformContext';
import { UserPreferencesProvider } from './src/store/UserPreferencesProvider';
import { FONT_ASSETS } from './src/theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

export function App({
  platform,
  ...observers
}: { platform: Platform } & AppObservers): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // On fontError, renders with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PlatformProvider platform={platform}>
      <DevicePreferencesProvider>
        <GestureHandlerRootView style={styles.root} onLayout={() => SplashScreen.hide()}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedStatusBar />
            <ErrorBoundary>
              <AuthGate>
                <UserPreferencesProvider>
                  <ThemedStatusBar />
                  {/* After a screen's error, uploads and the inactivity lock keep running. */}
                  <ErrorBoundary>
                    <RootNavigator {...observers} />
                  </ErrorBoundary>
                  <PhotoCameraHost />
                </UserPreferencesProvider>
              </AuthGate>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DevicePreferencesProvider>
    </PlatformProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
