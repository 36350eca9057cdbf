import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../theme/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Uses more lines instead, for labels that could push a whole chip out of view. */
  isWrapped?: boolean;
}

/** One line of chips that scrolls through the screen's padding, up to its edges. */
export function ChipRow({ children, isWrapped }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, isWrapped && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  chips: { gap: 6, paddingHorizontal: spacing.md },
  wrapped: { width: '100%', flexWrap: 'wrap' },
}));
