import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLastDefinedValue } from '../../../hooks/useLastDefinedValue';
import type { ProofDraft } from '../../../services/capture/draft';
import { assessProof, type ProofAssessment } from '../../../services/capture/proofRules';
import { useUserSession } from '../../../store/UserSessionProvider';

/** Follows the orders until the draft's commit starts, which changes their status itself. */
export function useProofAssessment(draft: ProofDraft): ProofAssessment {
  const { capture, stores } = useUserSession();
  const orders = useStore(
    stores.orders,
    useShallow(({ orderById }) =>
      capture.isDraftEditable(draft.id)
        ? draft.scans.flatMap(({ order }) => orderById.get(order.id) ?? [])
        : undefined,
    ),
  );
  return assessProof(
    draft,
    new Map(useLastDefinedValue(orders)?.map((order) => [order.id, order])),
  );
}
