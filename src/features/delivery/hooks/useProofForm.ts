import { isHandoverAllowed, type Handover } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { proofFormSchema } from '../../../services/capture/confirmProof';
import type { ProofDraft, ProofFields } from '../../../services/capture/draft';
import { useCapture } from '../../../store/captureHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

export type ProofFormControls = UseFormReturn<ProofFields, unknown, Handover>;

/** Returns a form that starts from the draft and writes every change back to it. */
export function useProofForm(draft: ProofDraft): {
  form: ProofFormControls;
  allowsUnattended: boolean;
} {
  const capture = useCapture();
  const { id: draftId, handoverMethod, receiverName, receiverRelation } = draft;
  const form = useForm<ProofFields, unknown, Handover>({
    resolver: zodResolver(proofFormSchema),
    defaultValues: { handoverMethod, receiverName, receiverRelation },
  });
  const allowsUnattended = useStore(useUserSession().stores.orders, ({ orderById }) =>
    draft.scans.every((scan) =>
      isHandoverAllowed(orderById.get(scan.order.id) ?? scan.order, 'mailbox'),
    ),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => capture.updateProof(draftId, values),
      }),
    [capture, draftId, form],
  );

  // The company can withdraw the permission while the draft is open.
  useEffect(() => {
    if (!allowsUnattended && handoverMethod !== 'in_person')
      form.setValue('handoverMethod', 'in_person');
  }, [allowsUnattended, form, handoverMethod]);

  return { form, allowsUnattended };
}
