import { getRescheduleRange } from '@constancia/domain';
import type { IncidentOutcome, IncidentReason, IncidentReport } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../../i18n/useFormatter';
import { findIncidentDraft, orderSnapshotSchema } from '../../../services/capture/draft';
import type { IncidentDraft, IncidentFields, OrderSnapshot } from '../../../services/capture/draft';
import { createIncidentFormSchema } from '../../../services/capture/submitIncident';
import { useCapture, useDrafts } from '../../../store/captureHooks';
import { useProfile } from '../../../store/sessionHooks';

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
  draftId: string;
  /** Exists once there is something to lose: a typed note or a photo. */
  storedDraft: IncidentDraft | undefined;
  buildDraft: () => IncidentDraft;
  selectReason: (reason: IncidentReason) => void;
  selectOutcome: (outcome: IncidentOutcome) => void;
}

export function useIncidentForm(
  order: OrderSnapshot,
  prefill: IncidentPrefill,
): IncidentFormControls {
  const capture = useCapture();
  const { businessTimeZone } = useProfile();
  const tomorrow = getRescheduleRange(useFormatter().today).from;
  const storedDraft = useDrafts((state) => findIncidentDraft(state.drafts, order.id));
  const [draftId] = useState(() => storedDraft?.id ?? capture.generateId());
  const [isOutcomeChosen, setIsOutcomeChosen] = useState(Boolean(storedDraft?.outcome));
  const schema = useMemo(() => createIncidentFormSchema(businessTimeZone), [businessTimeZone]);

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

  function buildDraft(): IncidentDraft {
    return {
      ...form.getValues(),
      kind: 'incident',
      id: draftId,
      order: orderSnapshotSchema.parse(order),
      photoPaths: findIncidentDraft(capture.drafts.getState().drafts, order.id)?.photoPaths ?? [],
    };
  }

  const saveChanges = useEffectEvent(() => {
    if (capture.isDraftEditable(draftId) || form.getValues('note') !== prefilledNote)
      capture.updateIncident(buildDraft());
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
    draftId,
    storedDraft,
    buildDraft,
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
