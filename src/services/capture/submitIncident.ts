import type { IncidentReport, Profile } from '@constancia/domain';
import { getBusinessDate, getRescheduleRange, incidentReportSchema } from '@constancia/domain';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { CourierCommands } from './courierCommands';
import type { LocationTracker } from './location/locationTracker';
import { discardSupersededDrafts, type DiscardDependencies } from './discardDraft';
import { incidentFieldsSchema, type IncidentDraft, type IncidentFields } from './draft';

export interface IncidentDependencies extends DiscardDependencies {
  profile: StoreApi<Profile>;
  location: LocationTracker;
  commands: CourierCommands;
}

/** Applies the domain's rules to the form. The date range is that of the day on which it is parsed. */
export function createIncidentFormSchema(
  timeZone: string,
): z.ZodType<IncidentReport, IncidentFields> {
  return incidentFieldsSchema
    .transform((fields): unknown => fields)
    .pipe(incidentReportSchema)
    .refine(
      ({ rescheduledTo }) => {
        const { from, to } = getRescheduleRange(getBusinessDate(Date.now(), timeZone));
        return rescheduledTo === null || (rescheduledTo >= from && rescheduledTo <= to);
      },
      { path: ['rescheduledTo'], message: 'Outside the range of getRescheduleRange' },
    );
}

/** Saves the incident with a recent fix, or with none: it never waits for one. Rejects on failure. */
export async function submitIncident(
  capture: IncidentDependencies,
  draft: IncidentDraft,
): Promise<void> {
  const createdAt = new Date().toISOString();
  const fix = capture.location.findRecentFix();
  const report = createIncidentFormSchema(capture.profile.getState().businessTimeZone).parse(draft);
  await capture.drafts.commitDraft(draft, () =>
    capture.commands.reportIncident({
      ...report,
      id: draft.id,
      orderId: draft.order.id,
      createdAt,
      photoPaths: draft.photoPaths,
      lat: fix?.lat,
      lng: fix?.lng,
      accuracyM: fix?.accuracyM,
    }),
  );
  await discardSupersededDrafts(capture, draft.order.id);
}
