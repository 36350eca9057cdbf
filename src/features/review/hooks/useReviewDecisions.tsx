import { isAnalyst, type ReviewItem } from '@constancia/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  buildVisitCandidate,
  getCommonKind,
  planAcceptance,
  type ReviewCandidate,
} from '../../../services/supervision/reviewCandidates';
import type { DecisionInput } from '../../../services/supervision/supervisorCommands';
import { useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { DecisionDialog, type DecisionRequest } from '../components/DecisionDialog';

type Decision = DecisionInput['decision'];

export interface ReviewDecisions {
  /** Accepts at once when there is nothing to ask. Otherwise it opens the dialog. */
  decideItem: (item: ReviewItem, decision: Decision) => void;
  /** `subject` names the group in the dialog and the toast. */
  decideCandidates: (candidates: ReviewCandidate[], decision: Decision, subject?: string) => void;
  /** The screen renders this once, outside any recycled list row. */
  dialog: ReactNode;
}

export function useReviewDecisions(onDecided: (request: DecisionRequest) => void): ReviewDecisions {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatter();
  const { supervision } = useUserSession();
  const profile = useProfile();
  const submitWrite = useSupervisorWrite();
  const [openRequest, setOpenRequest] = useState<DecisionRequest | null>(null);

  async function submitDecision(request: DecisionRequest, input: DecisionInput): Promise<void> {
    const { candidates, decision, item } = request;
    const count = candidates.length;
    const visitIds = candidates.map(({ id }) => id);
    setOpenRequest(null);
    const isQueued = await submitWrite({
      enqueue: () =>
        item ? supervision.decideVisit(item, input) : supervision.decideVisits(visitIds, input),
      sentTitle: t(`${decision}.${getCommonKind(candidates)}`, {
        count,
        total: formatNumber(count),
      }),
      subject: request.subject,
      isSensitive: true,
    });
    if (!isQueued) return;
    supervision.drafts.saveComment(request.draftKey, '');
    onDecided(request);
  }

  const canVerifyPosition = (candidates: ReviewCandidate[], decision: Decision): boolean =>
    decision === 'accepted' &&
    isAnalyst(profile) &&
    candidates.some(({ isPositionVerifiable }) => isPositionVerifiable);

  return {
    decideItem(item, decision) {
      const candidates = [buildVisitCandidate(item.visit)];
      const offersPosition = canVerifyPosition(candidates, decision);
      const draftKey = `${decision}/${item.visit.id}`;
      const subject = `${item.snapshot.receiptNumber} · ${item.snapshot.customerName}`;
      const request = { decision, candidates, item, subject, offersPosition, draftKey };
      if (decision === 'rejected' || item.visit.reviewState !== 'pending' || offersPosition) {
        setOpenRequest(request);
      } else {
        void submitDecision(request, { decision });
      }
    },
    decideCandidates(selected, decision, subject) {
      const plan = decision === 'accepted' ? planAcceptance(selected, profile) : undefined;
      const candidates = plan?.accepted ?? selected;
      setOpenRequest({
        decision,
        candidates,
        subject,
        exclusions: plan,
        offersPosition: canVerifyPosition(candidates, decision),
        draftKey: `${decision}/bulk/${selected[0]?.id}`,
      });
    },
    dialog: openRequest && (
      <DecisionDialog
        request={openRequest}
        onConfirm={(input) => void submitDecision(openRequest, input)}
        onCancel={() => setOpenRequest(null)}
      />
    ),
  };
}
