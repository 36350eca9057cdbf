import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { createThemedStyles, useTheme } from '../theme/theme';
import { CompactTextScope } from './Typography';

export interface ScreenBodyProps extends Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> {
  children?: ReactNode;
  /** Stays at the bottom, within thumb reach. */
  footer?: ReactNode;
  /** When false, the children fill the body without padding: for a list or a map. */
  scrollable?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
}

/** The part of a screen below its header, shared by the tab and stack layouts. */
export function ScreenBody({
  children,
  footer,
  scrollable = true,
  scrollViewRef,
  topPadding,
  bottomInset,
  ...scrollViewProps
}: ScreenBodyProps & { topPadding: number; bottomInset: number }): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollViewRef ?? defaultRef;
  useScrollToFocusedInput(ref, spacing.md);
  const contentInset = footer ? 0 : bottomInset;
  return (
    <>
      {scrollable ? (
        <ScrollView
          {...scrollViewProps}
          ref={ref}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingTop: topPadding, paddingBottom: spacing.md + contentInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.staticContent, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: spacing.sm + bottomInset }]}>
          <CompactTextScope>{footer}</CompactTextScope>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  staticContent: { flex: 1 },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
