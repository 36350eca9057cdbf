import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, RefreshControl, View, type ViewProps } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';

export type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// By default the list follows its first visible row, which a delivery moves to the end.
const KEEP_SCROLL_OFFSET = { disabled: true };
// Each batch costs a layout pass, and the default is two rows.
const INITIAL_BATCH = { initialDrawBatchSize: 8 };

// The default on phones. A browser's is twice this, so it would draw other rows than a phone does.
const DRAW_DISTANCE = 250;

const RowCountContext = createContext({ current: 0 });

/** FlashList throws on a layout event that arrives after the list has shrunk below `index`. */
function ListCell(props: ViewProps & { index: number }): ReactElement {
  const rowCountRef = use(RowCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (props.index < rowCountRef.current) props.onLayout?.(event);
      }}
    />
  );
}

/** A screen's main list, with its padding, keyboard handling and pull to refresh. */
export function CardList<Item>({
  refreshing,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const rowCount = listProps.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);
  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        overrideProps={INITIAL_BATCH}
        drawDistance={DRAW_DISTANCE}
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
    </RowCountContext>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
