import type { ReviewFilter, ReviewGroup, ReviewItem } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonAction } from '../../../components/Button';
import { CardList, type CardListProps } from '../../../components/CardList';
import { SectionLabel } from '../../../components/SectionLabel';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { CompactTextScope } from '../../../components/Typography';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import type { LiveResult } from '../../../hooks/useLiveQuery';
import type { StableRow, StableRows } from '../../../hooks/useStableRows';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  getReviewGroupKey,
  type ReviewCandidate,
} from '../../../services/supervision/reviewCandidates';
import { createThemedStyles } from '../../../theme/theme';
import type { ReviewDecisions } from '../hooks/useReviewDecisions';
import type { ReviewSelection } from '../hooks/useReviewSelection';
import { GroupCard } from './GroupCard';
import { getReviewCardType, ReviewCard } from './ReviewCard';

export type ReviewEntry = ReviewItem | ReviewGroup;

export const getReviewEntryKey = (entry: ReviewEntry): string =>
  'visit' in entry ? entry.visit.id : getReviewGroupKey(entry);

interface ReviewRowListProps extends Pick<
  CardListProps<StableRow<ReviewEntry>>,
  'ref' | 'onEndReached' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  stableRows: StableRows<ReviewEntry>;
  result: LiveResult<unknown>;
  filter: ReviewFilter;
  /** Every visit that "Select all" takes. Undefined until all of them are known. */
  allCandidates: ReviewCandidate[] | undefined;
  decisions: ReviewDecisions;
  selection: ReviewSelection;
  header: ReactElement | undefined;
  sortLabel: string;
  /** Shown beside `sortLabel` when the list has no action of its own. */
  defaultAction?: ButtonAction;
}

/** The connection's status is below the list, where its appearance moves no card. */
export function ReviewRowList({
  stableRows: { rows, isOutdated, resetRows },
  result,
  filter,
  allCandidates,
  decisions,
  selection,
  header,
  sortLabel,
  defaultAction,
  ...listProps
}: ReviewRowListProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { selectedIds, replaceSelection } = selection;

  function updateList(): void {
    resetRows();
    result.retry();
  }

  function getAction(): ButtonAction | undefined {
    if (!selectedIds) {
      // With large text, an action that appeared later would wrap the label and move every card.
      const offersUpdate = isOutdated || (isTextLarge && !defaultAction);
      return offersUpdate ? { label: t('updateList'), onPress: updateList } : defaultAction;
    }
    const allIds = allCandidates?.map(({ id }) => id);
    if (!allIds) return undefined;
    return allIds.every((id) => selectedIds.has(id))
      ? { label: t('selection.selectNone'), onPress: () => replaceSelection([]) }
      : {
          label: t('selection.selectAll', { total: formatNumber(allIds.length) }),
          onPress: () => replaceSelection(allIds),
        };
  }

  function renderRow({ item: entry, isRemoved }: StableRow<ReviewEntry>): ReactElement {
    const cardProps = { isRemoved, decisions, selection };
    return 'visit' in entry ? (
      <ReviewCard {...cardProps} item={entry} />
    ) : (
      <GroupCard {...cardProps} group={entry} filter={filter} />
    );
  }

  return (
    <>
      <CardList
        {...listProps}
        testID="review-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ item }) => ('visit' in item ? getReviewCardType(item) : 'group')}
        renderItem={({ item }) => renderRow(item)}
        onRefresh={updateList}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {rows.length > 0 && <SectionLabel label={sortLabel} action={getAction()} />}
          </View>
        }
      />
      <View style={styles.status}>
        <CompactTextScope>
          <ConnectionStatus result={result} />
        </CompactTextScope>
        {/* Adds the gap below a status, and no space without one. */}
        <View />
      </View>
      {decisions.dialog}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingBottom: spacing.xs },
  status: { gap: spacing.xs, paddingHorizontal: spacing.md },
}));
