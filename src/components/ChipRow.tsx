import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../theme/theme';

/** One line of chips that scrolls through the screen's padding, up to its edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  chips: { gap: 6, paddingHorizontal: spacing.md },
}));
