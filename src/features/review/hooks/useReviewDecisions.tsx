import type { ReviewItem } from '@constancia/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useUserSession } from '../../../store/UserSessionProvider';
import { RejectionDialog, type Rejection } from '../components/RejectionDialog';

// A decision is final, and the next card moves under the finger before a double tap ends.
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface ReviewDecisions {
  /** `items` are all of one kind. */
  acceptItems: (items: ReviewItem[]) => void;
  isAcceptBlocked: boolean;
  startRejection: (item: ReviewItem) => void;
  /** The screen renders this once, outside any recycled list row. */
  rejectionDialog: ReactNode;
}

export function useReviewDecisions(onDecided: () => void): ReviewDecisions {
  const { t } = useTranslation('review');
  const session = useUserSession();
  const submitWrite = useSupervisorWrite();
  // The item outlives the dialog's visibility, so a cancelled comment is there when it reopens.
  const [rejectionItem, setRejectionItem] = useState<ReviewItem | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isAcceptBlocked, setIsAcceptBlocked] = useState(false);

  useEffect(() => {
    if (!isAcceptBlocked) return;
    const timeoutId = setTimeout(() => setIsAcceptBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isAcceptBlocked]);

  async function submitDecision(
    successTitle: string,
    enqueue: () => Promise<unknown>,
  ): Promise<void> {
    if (await submitWrite({ enqueue, successTitle, isSensitive: true })) onDecided();
  }

  function acceptItems(items: ReviewItem[]): void {
    const kind = items[0]?.visit.kind;
    if (!kind) return;
    setIsAcceptBlocked(true);
    void submitDecision(t(`accepted.${kind}`, { count: items.length }), () =>
      session.supervision.acceptReviews(items),
    );
  }

  function rejectItem({ order, visit }: ReviewItem, { comment, shouldReopen }: Rejection): void {
    setIsDialogOpen(false);
    void submitDecision(t(`rejected.${visit.kind}`), async () => {
      await session.supervision.decideReview(order, {
        visitId: visit.id,
        decision: 'rejected',
        comment,
      });
      if (shouldReopen) await session.supervision.reopenOrder(order);
    });
  }

  return {
    acceptItems,
    isAcceptBlocked,
    startRejection(item) {
      setRejectionItem(item);
      setIsDialogOpen(true);
    },
    rejectionDialog: rejectionItem && (
      <RejectionDialog
        key={rejectionItem.visit.id}
        visible={isDialogOpen}
        item={rejectionItem}
        onConfirm={(rejection) => rejectItem(rejectionItem, rejection)}
        onCancel={() => setIsDialogOpen(false)}
      />
    ),
  };
}
