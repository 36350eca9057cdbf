import type { ReviewFilter, ReviewGroup } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { listCandidates } from '../../../services/supervision/reviewCandidates';
import { useProfile } from '../../../store/sessionHooks';
import type { ReviewDecisions } from '../hooks/useReviewDecisions';
import type { ReviewSelection } from '../hooks/useReviewSelection';
import { DecisionButtons } from './DecisionButtons';
import { DecisionCard, DecisionMarker, SelectionIcon } from './DecisionCard';
import { GroupSummary } from './GroupSummary';
import { useCauseBadge } from './ReviewBadges';

interface GroupCardProps {
  group: ReviewGroup;
  /** The filter under which the group was listed. */
  filter: ReviewFilter;
  isRemoved: boolean;
  decisions: ReviewDecisions;
  selection: ReviewSelection;
}

export function GroupCard({
  group,
  filter,
  isRemoved,
  decisions,
  selection: { selectedIds, toggleVisits },
}: GroupCardProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatDay } = useFormatter();
  const navigation = useNavigation();
  const { readOnly } = useProfile();
  const getBadge = useCauseBadge();
  const { kind, cause, courierId, date, visitIds } = group;
  const isSelected = selectedIds
    ? !isRemoved && visitIds.some((id) => selectedIds.has(id))
    : undefined;

  function renderFooter(): ReactNode {
    if (selectedIds) return null;
    if (isRemoved) {
      return <DecisionMarker icon="checkmark-done" tone="neutral" label={t('marker.removed')} />;
    }
    if (readOnly) {
      const label = t('common:reviewState.pending');
      return <DecisionMarker icon="hourglass-outline" tone="warning" label={label} />;
    }
    const subject = `${getBadge(cause).label} · ${group.courierName} · ${formatDay(date)}`;
    const candidates = listCandidates([group], []);
    return (
      <DecisionButtons
        compact
        visits={candidates}
        subject={subject}
        onDecide={(decision) => decisions.decideCandidates(candidates, decision, subject)}
      />
    );
  }

  return (
    <DecisionCard
      testID="review-group"
      footer={renderFooter()}
      isSelected={isSelected}
      onPress={() =>
        selectedIds
          ? toggleVisits(visitIds)
          : navigation.navigate('ReviewGroup', { group: { kind, cause, courierId, date }, filter })
      }
    >
      <GroupSummary
        group={group}
        variant="card"
        selectionIcon={<SelectionIcon isSelected={isSelected} isRemoved={isRemoved} />}
      />
    </DecisionCard>
  );
}
