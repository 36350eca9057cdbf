import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a function that registers an open sheet and returns the one that unregisters it. */
export const OpenSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the sheets, and keeps screen readers out of the screen behind an open one. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;
  return (
    <OpenSheetContext value={registerOpenSheet}>
      <PortalProvider>
        <View
          // A view that is flattened only while uncovered would re-parent the native screens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
