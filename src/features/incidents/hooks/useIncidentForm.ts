import { getRescheduleRange } from '@constancia/domain';
import type { IncidentOutcome, IncidentReason, IncidentReport } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../../i18n/useFormatter';
import { findIncidentDraft } from '../../../services/capture/draft';
import type { IncidentDraft, IncidentFields, OrderSnapshot } from '../../../services/capture/draft';
import { createIncidentFormSchema } from '../../../services/capture/incidentCapture';
import { useCapture, useDrafts } from '../../../store/captureHooks';

/** The usual outcome of each reason, which applies until the courier chooses one. */
const SUGGESTED_OUTCOMES: Record<IncidentReason, IncidentOutcome> = {
  customer_absent: 'rescheduled',
  wrong_address: 'rejected',
  refused: 'rejected',
  address_not_found: 'rejected',
  unsafe_area: 'rescheduled',
  other: 'rescheduled',
};

export interface IncidentPrefill {
  reason?: IncidentReason;
  note?: string;
}

interface IncidentFormControls {
  form: UseFormReturn<IncidentFields, unknown, IncidentReport>;
  /** Exists from the first entry on. */
  storedDraft: IncidentDraft | undefined;
  /** True when leaving would lose a note, a photo or an earlier time and position. */
  hasContent: boolean;
  /** Returns the draft's id. */
  storeDraft: () => string;
  /** Resolves with false for a repeated call. Rejects on failure. */
  submitIncident: () => Promise<boolean>;
  selectReason: (reason: IncidentReason) => void;
  selectOutcome: (outcome: IncidentOutcome) => void;
}

export function useIncidentForm(
  order: OrderSnapshot,
  prefill: IncidentPrefill,
): IncidentFormControls {
  const capture = useCapture();
  const tomorrow = getRescheduleRange(useFormatter().today).from;
  const storedDraft = useDrafts((state) => findIncidentDraft(state.drafts, order.id));
  const [isResumed] = useState(storedDraft !== undefined);
  const isSubmittedRef = useRef(false);
  const [isOutcomeChosen, setIsOutcomeChosen] = useState(Boolean(storedDraft?.outcome));
  const schema = createIncidentFormSchema(() => capture.getRescheduleDates(order.id));

  const prefilledNote = prefill.note ?? '';
  const prefilledOutcome = prefill.reason ? SUGGESTED_OUTCOMES[prefill.reason] : null;
  const { reason, note, outcome, rescheduledTo } = storedDraft ?? {
    reason: prefill.reason ?? null,
    note: prefilledNote,
    outcome: prefilledOutcome,
    rescheduledTo: prefilledOutcome === 'rescheduled' ? tomorrow : null,
  };
  const form = useForm<IncidentFields, unknown, IncidentReport>({
    resolver: zodResolver(schema),
    defaultValues: { reason, note, outcome, rescheduledTo },
  });

  const storeDraft = (): string => capture.updateIncident(order, form.getValues());

  async function submitIncident(): Promise<boolean> {
    if (isSubmittedRef.current) return false;
    isSubmittedRef.current = true;
    await capture.submitIncident(storeDraft()).catch((error: unknown) => {
      isSubmittedRef.current = false;
      throw error;
    });
    return true;
  }

  const openIncident = useEffectEvent(() => {
    capture.stopAutomaticSave(order.id);
    if (prefill.reason) storeDraft();
  });
  useEffect(() => openIncident(), []);

  const saveChanges = useEffectEvent(() => {
    if (!isSubmittedRef.current) storeDraft();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => name && saveChanges(),
      }),
    [form],
  );

  function applyOutcome(nextOutcome: IncidentOutcome): void {
    const date =
      nextOutcome === 'rescheduled' ? (form.getValues('rescheduledTo') ?? tomorrow) : null;
    form.setValue('outcome', nextOutcome);
    form.setValue('rescheduledTo', date);
    form.clearErrors(['outcome', 'rescheduledTo']);
  }

  return {
    form,
    storedDraft,
    hasContent: isResumed || note !== prefilledNote || Boolean(storedDraft?.photoPaths.length),
    storeDraft,
    submitIncident,
    selectReason(nextReason) {
      form.setValue('reason', nextReason);
      form.clearErrors(['reason', 'note']);
      if (!isOutcomeChosen) applyOutcome(SUGGESTED_OUTCOMES[nextReason]);
    },
    selectOutcome(nextOutcome) {
      setIsOutcomeChosen(true);
      applyOutcome(nextOutcome);
    },
  };
}
