import { isHandoverAllowed, type Handover } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { getCurrentOrder, proofFormSchema } from '../../../services/capture/confirmProof';
import type { ProofDraft, ProofFields } from '../../../services/capture/draft';
import { useCapture } from '../../../store/captureHooks';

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
  const allowsUnattended = useStore(capture.orders.store, () =>
    draft.scans.every((scan) => isHandoverAllowed(getCurrentOrder(capture, scan), 'mailbox')),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => capture.drafts.updateProof(draftId, () => values),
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
