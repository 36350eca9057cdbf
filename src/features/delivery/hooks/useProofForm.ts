import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  proofFieldsSchema,
  type ProofDraft,
  type ProofFields,
} from '../../../services/capture/draft';
import { proofFormSchema, type ProofFormOutput } from '../../../services/capture/proofRules';
import { useCapture } from '../../../store/captureHooks';

export type ProofFormControls = UseFormReturn<ProofFields, unknown, ProofFormOutput>;

/** Returns a form that starts from the draft and writes every change back to it. */
export function useProofForm(draft: ProofDraft, allowsUnattended: boolean): ProofFormControls {
  const capture = useCapture();
  const { id: draftId, handoverMethod, receiverRelation } = draft;
  const form = useForm<ProofFields, unknown, ProofFormOutput>({
    resolver: zodResolver(proofFormSchema),
    defaultValues: proofFieldsSchema.parse(draft),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => capture.updateProof(draftId, values),
      }),
    [capture, draftId, form],
  );

  // Removing the holder's own receipt changes the relation in the draft.
  useEffect(() => {
    if (form.getValues('receiverRelation') !== receiverRelation)
      form.setValue('receiverRelation', receiverRelation);
  }, [form, receiverRelation]);

  // The company can withdraw the permission while the draft is open.
  useEffect(() => {
    if (!allowsUnattended && handoverMethod !== 'in_person')
      form.setValue('handoverMethod', 'in_person');
  }, [allowsUnattended, form, handoverMethod]);

  return form;
}
