import type { Page } from '@constancia/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedLiveResult } from '../../hooks/useLiveQuery';
import { createThemedStyles } from '../../theme/theme';
import { CardList, type CardListProps } from '../CardList';
import { EmptyState } from '../EmptyState';
import { ConnectionStatus } from './ConnectionStatus';
import { NextPageFallback, QueryFallback } from './QueryFallback';

interface PagedListProps<Item> extends Pick<CardListProps<Item>, 'keyExtractor' | 'renderItem'> {
  result: PagedLiveResult<Page<Item>[]>;
  emptyTitle: string;
  errorTitle: string;
}

/** A server list that loads its pages on scrolling, with its loading, empty and error states. */
export function PagedList<Item>({
  result,
  emptyTitle,
  errorTitle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <CardList
      {...listProps}
      data={result.data?.flatMap(({ items }) => items) ?? []}
      onEndReached={result.requestNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionStatus result={result} />
        </View>
      }
      ListEmptyComponent={
        result.data ? (
          <EmptyState icon="receipt-outline" title={emptyTitle} />
        ) : (
          <QueryFallback result={result} errorTitle={errorTitle} />
        )
      }
      ListFooterComponent={<NextPageFallback result={result} />}
    />
  );
}

const useStyles = createThemedStyles(() => ({ header: { gap: 10, paddingVertical: 6 } }));
