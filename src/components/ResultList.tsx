import type { ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, Fragment, useContext, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { CardList, UNSCROLLED_DRAW_DISTANCE, UNSCROLLED_ITEM_COUNT } from './CardList';
import type { CardListProps } from './CardList';

const FIRST_SCREEN = 'first-screen';
const FIRST_SCREEN_ONLY = [FIRST_SCREEN] as const;

export type ResultListItem<Result> = Result | typeof FIRST_SCREEN;

export interface ResultListProps<Result> extends Pick<
  CardListProps<ResultListItem<Result>>,
  'ref' | 'refreshing' | 'onRefresh' | 'onEndReached' | 'onEndReachedThreshold' | 'testID'
> {
  /** The search and filter controls, which scroll with the results. */
  header: ReactNode;
  results: readonly Result[];
  /** Follows the results, or stands in for them. */
  footer: ReactElement | null;
  renderResult: (result: Result) => ReactElement;
  getResultKey: (result: Result) => string;
  /** Rows of one type can reuse each other's views. */
  getResultType?: (result: Result) => string;
  /** A lower bound, with the row's margin. */
  getMinRowHeight: (result: Result) => number;
}

const FirstScreenContext = createContext<ReactNode>(null);

function FirstScreen(): ReactNode {
  return useContext(FirstScreenContext);
}

function countRowsStartingWithin(rowHeights: number[], availableHeight: number): number {
  let bottom = 0;
  const lastIndex = rowHeights.findIndex((height) => (bottom += height) > availableHeight);
  return lastIndex === -1 ? rowHeights.length : lastIndex + 1;
}

/**
 * A list whose rows are replaced on every keystroke. The header and the rows that fit below it are
 * one list item, filled through a context: new results then take one commit, where a change of
 * FlashList's data takes two or three and a measurement. The other rows join once it is scrolled.
 */
export function ResultList<Result extends object>({
  ref,
  refreshing,
  onRefresh,
  onEndReached,
  onEndReachedThreshold,
  testID,
  header,
  results,
  footer,
  renderResult,
  getResultKey,
  getResultType,
  getMinRowHeight,
}: ResultListProps<Result>): ReactElement {
  const windowSize = useWindowDimensions();
  const [listSize, handleListLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const availableHeight =
    (listSize ?? windowSize).height - (headerSize?.height ?? 0) + UNSCROLLED_DRAW_DISTANCE;
  const rowHeights = results.slice(0, UNSCROLLED_ITEM_COUNT).map(getMinRowHeight);
  const firstRowCount = countRowsStartingWithin(rowHeights, availableHeight);
  const undrawnHeight = rowHeights.slice(firstRowCount).reduce((sum, height) => sum + height, 0);

  const firstScreen = (
    <>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {header}
      </View>
      {results.slice(0, firstRowCount).map((result, index) => (
        // The index as the key reuses a row's views for the next result.
        <Fragment key={index}>{renderResult(result)}</Fragment>
      ))}
      {!isScrolled && <View style={{ height: undrawnHeight }} />}
    </>
  );
  const renderItem = ({ item }: ListRenderItemInfo<ResultListItem<Result>>): ReactElement =>
    item === FIRST_SCREEN ? <FirstScreen /> : renderResult(item);
  const getItemKey = (item: ResultListItem<Result>): string =>
    item === FIRST_SCREEN ? item : `result:${getResultKey(item)}`;
  const getItemType = (item: ResultListItem<Result>): string | undefined =>
    item === FIRST_SCREEN ? item : getResultType?.(item);

  return (
    <FirstScreenContext value={firstScreen}>
      <CardList<ResultListItem<Result>>
        ref={ref}
        testID={testID}
        data={isScrolled ? [FIRST_SCREEN, ...results.slice(firstRowCount)] : FIRST_SCREEN_ONLY}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListFooterComponent={footer}
        refreshing={refreshing}
        onRefresh={onRefresh}
        onEndReached={onEndReached}
        onEndReachedThreshold={onEndReachedThreshold}
        onLayout={handleListLayout}
        onScrolledChange={setIsScrolled}
        contentContainerStyle={styles.content}
      />
    </FirstScreenContext>
  );
}

const styles = StyleSheet.create({
  // Fills the screen, so that added rows are not clipped before the list has measured them.
  content: { flexGrow: 1 },
  header: { gap: 10 },
});
