import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { useStableRows } from '../../../hooks/useStableRows';
import { getReviewGroupKey, listCandidates } from '../../../services/supervision/reviewCandidates';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { DecisionButtons } from '../components/DecisionButtons';
import { GroupSummary } from '../components/GroupSummary';
import { useCauseBadge } from '../components/ReviewBadges';
import { getReviewEntryKey, ReviewRowList, type ReviewEntry } from '../components/ReviewRowList';
import { SelectionToggle } from '../components/SelectionToggle';
import { useReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewGroups, useReviewList } from '../hooks/useReviewQueries';
import { useReviewSelection } from '../hooks/useReviewSelection';

/** The visits of one group, to be decided one by one, by selection, or all at once. */
export function ReviewGroupScreen({
  navigation,
  route,
}: StackScreenProps<'ReviewGroup'>): ReactElement {
  const { group: identity, filter } = route.params;
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { readOnly } = useProfile();
  const getBadge = useCauseBadge();
  const groupKey = getReviewGroupKey(identity);
  const selection = useReviewSelection(groupKey);

  const groups = useReviewGroups(filter).data?.items.filter(
    (group) => getReviewGroupKey(group) === groupKey,
  );
  const [groupRow] = useStableRows(groups, getReviewGroupKey, groupKey).rows;
  const list = useReviewList({
    ...filter,
    state: 'pending',
    kind: identity.kind,
    cause: [identity.cause],
    courier: [identity.courierId],
    date: identity.date,
  });
  const stableRows = useStableRows<ReviewEntry>(list.data?.items, getReviewEntryKey, groupKey);
  const candidates = listCandidates(groups ?? [], list.data?.items ?? []);
  const targets = candidates.filter(({ id }) => selection.selectedIds?.has(id) ?? true);
  const decisions = useReviewDecisions((request) => {
    selection.endSelection();
    const isWholeGroup = !request.item && request.candidates.length === candidates.length;
    if (isWholeGroup && navigation.isFocused()) navigation.goBack();
  });

  return (
    <StackScreenLayout
      title={getBadge(identity.cause).label}
      scrollable={false}
      headerAction={
        <SelectionToggle variant="square" selection={selection} pendingCount={candidates.length} />
      }
      footer={
        !readOnly &&
        candidates.length > 0 && (
          <DecisionButtons
            visits={targets}
            onDecide={(decision) => decisions.decideCandidates(targets, decision)}
          />
        )
      }
    >
      <ReviewRowList
        stableRows={stableRows}
        result={list}
        filter={filter}
        allCandidates={candidates}
        decisions={decisions}
        selection={selection}
        header={
          groupRow && (
            <Card padded={false} style={styles.summary}>
              <GroupSummary
                variant="detail"
                group={{ ...groupRow.item, visitIds: candidates.map(({ id }) => id) }}
              />
            </Card>
          )
        }
        sortLabel={t('sortOrder.pending')}
        onEndReached={list.requestNextPage}
        ListEmptyComponent={
          list.data ? (
            <EmptyState icon="shield-checkmark-outline" tone="success" title={t('group.empty')} />
          ) : (
            <QueryFallback result={list} errorTitle={t('group.loadFailed')} />
          )
        }
        ListFooterComponent={<NextPageFallback result={list} />}
      />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ summary: { marginTop: spacing.sm } }));
