import type { ReviewItem } from '@constancia/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonAction } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { getReviewCardType, ReviewCard } from '../components/ReviewCard';
import { ReviewFilterBar } from '../components/ReviewFilterBar';
import { useReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewList, type ReviewFilter } from '../hooks/useReviewQueries';

const CLEARED_FILTER = {
  reason: undefined,
  courier: undefined,
  zone: undefined,
  outOfZone: undefined,
};

const getVisitId = ({ visit }: ReviewItem): string => visit.id;

export function ReviewScreen({ navigation, route }: TabScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  // The filter is kept in the route, so that a Dashboard count replaces it when it opens this tab.
  const filter: ReviewFilter = { state: 'pending', ...route.params };
  const isFiltered = Boolean(filter.reason ?? filter.courier ?? filter.zone ?? filter.outOfZone);
  const result = useReviewList(filter);
  const counts = result.data?.counts;
  const totalCount = counts && counts.delivery + counts.incident;
  // The previous filter's items are hidden, so that none of them is decided by mistake.
  const loadedItems = result.isPlaceholder ? undefined : result.data?.items;
  const items = loadedItems ?? [];

  const [markedIds, setMarkedIds] = useState<string[] | null>(null);
  const selectedIds = filter.state === 'pending' && filter.kind === 'incident' ? markedIds : null;
  const selectedItems = items.filter(({ visit }) => selectedIds?.includes(visit.id));
  const endSelection = (): void => setMarkedIds(null);
  const decisions = useReviewDecisions(endSelection);
  useHardwareBack(useIsFocused() && selectedIds !== null, endSelection);
  if (markedIds && !selectedIds) endSelection();

  const clearAction = {
    label: t('filter.clear'),
    onPress: () => navigation.setParams(CLEARED_FILTER),
  };
  const selectAllAction: ButtonAction =
    selectedItems.length === items.length
      ? { label: t('selection.selectNone'), onPress: () => setMarkedIds([]) }
      : {
          label: t('selection.selectAll', { total: formatNumber(items.length) }),
          onPress: () => setMarkedIds(items.map(getVisitId)),
        };
  const filterAction = isFiltered ? clearAction : undefined;

  function startSelection(): void {
    navigation.setParams({ kind: 'incident' });
    setMarkedIds([]);
  }

  function handleItemPress(visitId: string): void {
    if (!selectedIds) navigation.navigate('ReviewDetail', { visitId });
    else if (selectedIds.includes(visitId))
      setMarkedIds(selectedIds.filter((id) => id !== visitId));
    else setMarkedIds([...selectedIds, visitId]);
  }

  function renderEmptyState(): ReactElement {
    if (!loadedItems) return <QueryFallback result={result} errorTitle={t('loadFailed')} />;
    const variant = isFiltered ? 'filtered' : filter.state;
    return (
      <EmptyState
        icon={isFiltered ? 'funnel-outline' : 'shield-checkmark-outline'}
        tone={variant === 'pending' ? 'success' : undefined}
        title={t(`empty.${variant}.title`)}
        message={t(`empty.${variant}.message`)}
        action={filterAction}
      />
    );
  }

  return (
    <TabScreenLayout
      title={t('common:tabs.review')}
      subtitle={
        totalCount === undefined
          ? t(`state.${filter.state}`)
          : t(`count.${filter.state}`, { count: totalCount, total: formatNumber(totalCount) })
      }
      scrollable={false}
      headerActions={
        filter.state === 'pending' &&
        !selectedIds &&
        (counts?.incident ?? 0) > 1 && (
          <IconButton
            icon="checkbox-outline"
            variant="round"
            accessibilityLabel={t('selection.start')}
            onPress={startSelection}
          />
        )
      }
      footer={
        selectedIds && (
          <View style={styles.footer}>
            <Button
              variant="outlined"
              label={t('common:actions.cancel')}
              onPress={endSelection}
              style={styles.cancel}
            />
            <Button
              label={t('selection.accept', { count: selectedItems.length })}
              disabled={selectedItems.length === 0}
              onPress={() => decisions.acceptItems(selectedItems)}
              style={styles.accept}
            />
          </View>
        )
      }
    >
      <CardList
        testID="review-list"
        data={items}
        keyExtractor={getVisitId}
        getItemType={getReviewCardType}
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            decisions={decisions}
            isSelected={selectedIds?.includes(item.visit.id)}
            onPress={() => handleItemPress(item.visit.id)}
          />
        )}
        onEndReached={result.requestNextPage}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReviewFilterBar filter={filter} counts={counts} onChange={navigation.setParams} />
            <ConnectionStatus result={result} />
            {items.length > 0 && (
              <SectionLabel
                label={t(`sortOrder.${filter.state}`)}
                action={selectedIds ? selectAllAction : filterAction}
              />
            )}
          </View>
        }
        ListEmptyComponent={result.hasNextPage ? null : renderEmptyState()}
        ListFooterComponent={<NextPageFallback result={result} />}
      />
      {decisions.rejectionDialog}
    </TabScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.xs },
  cancel: { flex: 1 },
  accept: { flex: 2 },
}));
