import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard, RefreshControl } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';

export type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// By default the list follows its first visible row, which a delivery moves to the very end.
const KEEP_SCROLL_OFFSET = { disabled: true };
// Each search keystroke also renders the rows that are drawn ahead, so there are only two or three.
const DRAW_DISTANCE = 125;

/** A screen's main list, with its padding, keyboard handling and pull to refresh. */
export function CardList<Item>({
  refreshing,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <FlashList
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refreshing ?? false}
            onRefresh={onRefresh}
            colors={[colors.accent]}
            tintColor={colors.accent}
            progressBackgroundColor={colors.card}
          />
        ) : undefined
      }
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
