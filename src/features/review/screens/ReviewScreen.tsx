import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useStableRows, type StableRow } from '../../../hooks/useStableRows';
import { useFormatter } from '../../../i18n/useFormatter';
import { listCandidates } from '../../../services/supervision/reviewCandidates';
import type { TabScreenProps } from '../../../types/navigation';
import { DecisionButtons } from '../components/DecisionButtons';
import { ReviewFilterBar } from '../components/ReviewFilterBar';
import { getReviewEntryKey, ReviewRowList, type ReviewEntry } from '../components/ReviewRowList';
import { SelectionToggle } from '../components/SelectionToggle';
import { useReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewGroups, useReviewList } from '../hooks/useReviewQueries';
import { useReviewSelection } from '../hooks/useReviewSelection';

/** A longer queue opens by group. */
const MAX_UNGROUPED_COUNT = 50;

const CLEARED_FILTER = {
  reason: undefined,
  courier: undefined,
  contractor: undefined,
  zone: undefined,
  outOfZone: undefined,
};

export function ReviewScreen({ navigation, route }: TabScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatter();
  // The filter is kept in the route, so that a Dashboard count replaces it when it opens this tab.
  const { state = 'pending', ...filter } = route.params ?? {};
  const { kind, ...conditions } = filter;
  const isFiltered = Object.values(conditions).some(Boolean);
  const [prefersGroups, setPrefersGroups] = useState<boolean>();
  const isGrouped = state === 'pending' && prefersGroups === true;
  const listKey = hashKey([state, kind, conditions, isGrouped]);
  const selection = useReviewSelection(listKey);
  const decisions = useReviewDecisions(selection.endSelection);

  const list = useReviewList({ ...filter, state }, !isGrouped);
  const needsGroups = isGrouped || (state === 'pending' && list.hasNextPage);
  const groups = useReviewGroups(filter, needsGroups);
  const result = isGrouped ? groups : list;
  // Only the groups' counts reflect a queued decision on pages that are not loaded.
  const countedList = (needsGroups && groups.data) || result.data;
  // The counts of a decided list cover fewer dates than its rows.
  const counts = state === 'pending' ? countedList?.counts : undefined;
  const totalCount = counts && counts.delivery + counts.incident;
  if (prefersGroups === undefined && totalCount !== undefined) {
    setPrefersGroups(totalCount > MAX_UNGROUPED_COUNT);
  }
  // The previous filter's items are hidden, so that none of them is decided by mistake.
  const items = isGrouped || list.isPlaceholder ? undefined : list.data?.items;
  const groupItems = needsGroups ? groups.data?.items : [];
  const entries = isGrouped ? groupItems : items;
  // Decided visits have no buttons, and a new one belongs at the top.
  const rowsKey = state === 'pending' ? listKey : `${listKey}/${items?.[0]?.visit.id}`;
  const stableRows = useStableRows<ReviewEntry>(entries, getReviewEntryKey, rowsKey);
  const candidates = listCandidates(groupItems ?? [], items ?? []);
  const selectedCandidates = candidates.filter(({ id }) => selection.selectedIds?.has(id));
  const omittedCount = (isGrouped && groups.data?.omittedCount) || 0;

  const listRef = useRef<FlashListRef<StableRow<ReviewEntry>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [route.params]);

  const clearAction = isFiltered
    ? { label: t('filter.clear'), onPress: () => navigation.setParams(CLEARED_FILTER) }
    : undefined;

  function renderEmptyState(): ReactElement | null {
    if (!entries) return <QueryFallback result={result} errorTitle={t('loadFailed')} />;
    if (!isGrouped && list.hasNextPage) return null;
    const variant = isFiltered ? 'filtered' : state;
    return (
      <EmptyState
        icon={isFiltered ? 'funnel-outline' : 'shield-checkmark-outline'}
        tone={variant === 'pending' ? 'success' : undefined}
        title={t(`empty.${variant}.title`)}
        message={t(`empty.${variant}.message`)}
        action={clearAction}
      />
    );
  }

  function renderListFooter(): ReactElement | null {
    if (!isGrouped) return <NextPageFallback result={list} />;
    if (omittedCount === 0) return null;
    return (
      <Notice tone="info" message={t('group.omitted', { total: formatNumber(omittedCount) })} />
    );
  }

  return (
    <TabScreenLayout
      title={t('common:tabs.review')}
      subtitle={
        totalCount === undefined
          ? t(`state.${state}`)
          : t('pendingCount', { total: formatNumber(totalCount) })
      }
      scrollable={false}
      headerActions={
        state === 'pending' && (
          <SelectionToggle variant="round" selection={selection} pendingCount={candidates.length} />
        )
      }
      footer={
        selection.selectedIds && (
          <DecisionButtons
            visits={selectedCandidates}
            onDecide={(decision) => decisions.decideCandidates(selectedCandidates, decision)}
          />
        )
      }
    >
      <ReviewRowList
        ref={listRef}
        stableRows={stableRows}
        result={result}
        filter={filter}
        allCandidates={groupItems && candidates}
        decisions={decisions}
        selection={selection}
        header={
          <ReviewFilterBar
            filter={{ ...filter, state }}
            counts={counts}
            onChange={navigation.setParams}
            isGrouped={isGrouped}
            onGroupedChange={setPrefersGroups}
          />
        }
        sortLabel={t(`sortOrder.${isGrouped ? 'grouped' : state}`)}
        defaultAction={clearAction}
        onEndReached={isGrouped ? undefined : list.requestNextPage}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={renderListFooter()}
      />
    </TabScreenLayout>
  );
}
