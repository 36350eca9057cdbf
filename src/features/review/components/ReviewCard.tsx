import type { ReviewItem } from '@constancia/domain';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/theme';
import type { ReviewDecisions } from '../hooks/useReviewDecisions';
import { DecisionButtons } from './DecisionButtons';
import { ReviewSummary } from './ReviewSummary';
import { VisitMap } from './VisitMap';

const MAP_HEIGHT = 128;

/** A native map is expensive, so a card has one only when the position is what needs review. */
export function getReviewCardType({ visit }: ReviewItem): 'map' | 'text' {
  return visit.kind === 'delivery' && visit.outOfZone ? 'map' : 'text';
}

interface ReviewCardProps {
  item: ReviewItem;
  decisions: ReviewDecisions;
  /** Defined while several items are being selected, when the card is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ReviewCard({
  item,
  decisions,
  isSelected,
  onPress,
}: ReviewCardProps): ReactElement {
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  return (
    <Card testID="review-card" padded={false} style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
      >
        {getReviewCardType(item) === 'map' && <VisitMap item={item} height={MAP_HEIGHT} />}
        <ReviewSummary item={item} isSelected={isSelected} />
      </Touchable>
      {item.visit.reviewState === 'pending' && !isSelectable && (
        <DecisionButtons compact item={item} decisions={decisions} style={styles.actions} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { marginBottom: 10 },
  selected: { borderColor: colors.accent },
  actions: { margin: 14, marginTop: -spacing.xxs },
}));
