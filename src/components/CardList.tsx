import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard, RefreshControl } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';

export type CardListProps<Item> = Omit<FlashListProps<Item>, 'onScroll'> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Called when the list leaves its top, and when it returns there. */
  onScrolledChange?: (isScrolled: boolean) => void;
};

// By default the list follows its first visible row, which a delivery moves to the very end.
const KEEP_SCROLL_OFFSET = { disabled: true };
// Each batch costs a layout pass, and the default is two rows.
const INITIAL_DRAW = { initialDrawBatchSize: 8 };
const DRAW_DISTANCE = 250;
// A list opens, and is searched and filtered, at its top. There it draws ahead only across the gap
// between two rows, so that a screen reader can move on, and lays out enough for a first fling.
export const UNSCROLLED_DRAW_DISTANCE = 10;
export const UNSCROLLED_ITEM_COUNT = 50;

/** A screen's main list, with its padding, keyboard handling and pull to refresh. */
export function CardList<Item>({
  data,
  refreshing,
  onRefresh,
  onScrolledChange,
  contentContainerStyle,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);

  function updateIsScrolled(nextIsScrolled: boolean): void {
    setIsScrolled(nextIsScrolled);
    onScrolledChange?.(nextIsScrolled);
  }

  return (
    <FlashList
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      data={isScrolled ? data : data?.slice(0, UNSCROLLED_ITEM_COUNT)}
      drawDistance={isScrolled ? DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => updateIsScrolled(nativeEvent.contentOffset.y > 0)}
      overrideProps={INITIAL_DRAW}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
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
