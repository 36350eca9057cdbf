import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';

/**
 * Keeps customer data out of the iOS app switcher, whose snapshot outlasts the inactivity timeout.
 * Android takes its snapshot before JavaScript can render, so a config plugin disables it there.
 */
export function AppSwitcherOverlay(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = AppState.addEventListener('change', (state) =>
      setIsVisible(state === 'inactive' || state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isVisible ? <View style={[StyleSheet.absoluteFill, styles.overlay]} /> : null;
}

const styles = StyleSheet.create({ overlay: { backgroundColor: FIXED_COLORS.brand.navy } });
