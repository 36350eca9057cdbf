import { REVIEW_DECISIONS, type ReviewItem } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REVIEW_STATE_ICONS } from '../../../components/evidence/ReviewResult';
import { VisitMap } from '../../../components/supervision/VisitMap';
import { useWriteOverlay } from '../../../hooks/useWriteOverlay';
import { useProfile } from '../../../store/sessionHooks';
import { REVIEW_STATE_TONES } from '../../../theme/theme';
import type { ReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewItem } from '../hooks/useReviewQueries';
import type { ReviewSelection } from '../hooks/useReviewSelection';
import { DecisionButtons } from './DecisionButtons';
import { DecisionCard, DecisionMarker, SelectionIcon } from './DecisionCard';
import { ReviewSummary } from './ReviewSummary';

const MAP_HEIGHT = 128;

/** A native map is expensive, so a card has one only when the position is what needs review. */
export function getReviewCardType({ visit }: ReviewItem): 'map' | 'text' {
  return visit.kind === 'delivery' && visit.outOfZone ? 'map' : 'text';
}

/** Says how a visit that has left the pending list was decided, and by whom. */
function VisitMarker({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation('review');
  const item = useReviewItem(visitId).data;
  const isUnsent = useWriteOverlay(Infinity).decisionsByVisitId.has(visitId);
  const decision = REVIEW_DECISIONS.find((value) => value === item?.visit.reviewState);
  if (!decision) {
    return <DecisionMarker icon="checkmark-done" tone="neutral" label={t('marker.removed')} />;
  }
  const detail = item?.reviewerName ?? (isUnsent && t('marker.unsent'));
  return (
    <DecisionMarker
      icon={REVIEW_STATE_ICONS[decision]}
      tone={REVIEW_STATE_TONES[decision]}
      label={[t(`marker.${decision}`), detail].filter(Boolean).join(' · ')}
    />
  );
}

interface ReviewCardProps {
  item: ReviewItem;
  isRemoved: boolean;
  decisions: ReviewDecisions;
  selection: ReviewSelection;
}

export function ReviewCard({
  item,
  isRemoved,
  decisions,
  selection: { selectedIds, toggleVisits },
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readOnly } = useProfile();
  const { visit, snapshot } = item;
  const isSelected = selectedIds ? !isRemoved && selectedIds.has(visit.id) : undefined;

  function renderFooter(): ReactNode {
    if (visit.reviewState !== 'pending' || selectedIds) return null;
    if (isRemoved) return <VisitMarker visitId={visit.id} />;
    return readOnly ? (
      <DecisionMarker icon="hourglass-outline" tone="warning" label={t('reviewState.pending')} />
    ) : (
      <DecisionButtons
        compact
        visits={[visit]}
        subject={snapshot.customerName}
        onDecide={(decision) => decisions.decideItem(item, decision)}
      />
    );
  }

  return (
    <DecisionCard
      testID="review-card"
      footer={renderFooter()}
      isSelected={isSelected}
      onPress={() =>
        selectedIds
          ? toggleVisits([visit.id])
          : navigation.navigate('ReviewDetail', { visitId: visit.id })
      }
    >
      {getReviewCardType(item) === 'map' && (
        <VisitMap destination={snapshot} visit={visit} height={MAP_HEIGHT} />
      )}
      <ReviewSummary
        item={item}
        selectionIcon={<SelectionIcon isSelected={isSelected} isRemoved={isRemoved} />}
      />
    </DecisionCard>
  );
}
