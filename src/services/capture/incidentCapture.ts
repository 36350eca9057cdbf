import { getBusinessDate, getRescheduleRange, incidentReportSchema } from '@constancia/domain';
import type { DateRange, IncidentReport, Profile } from '@constancia/domain';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { ServerClock } from '../clock/serverClock';
import { runBestEffort } from '../tasks/failureLog';
import type { CourierCommands } from './courierCommands';
import { discardSupersededDrafts } from './discardDraft';
import {
  findIncidentDraft,
  findProofDraft,
  incidentFieldsSchema,
  orderSnapshotSchema,
} from './draft';
import type { IncidentDraft, IncidentFields, OrderSnapshot } from './draft';
import { attachPhoto, type PhotoDependencies } from './draftPhotos';
import type { DraftLocator } from './location/draftLocator';

export interface IncidentCapture {
  /**
   * Stores the form and returns its draft's id. The first call records the time and position, and
   * copies the photos of the order's proof.
   */
  updateIncident(order: OrderSnapshot, fields: IncidentFields): string;
  /** Saves the stored draft, and never waits for a fix. Rejects on failure. */
  submitIncident(draftId: string): Promise<void>;
  /** Returns the dates after today that the server accepts for the order's incident. */
  getRescheduleDates(orderId: string): DateRange;
}

export interface IncidentDependencies extends PhotoDependencies {
  profile: StoreApi<Profile>;
  clock: ServerClock;
  locator: DraftLocator;
  commands: CourierCommands;
}

/** Applies the domain's rules to the form. `getDates` is called on each parse. */
export function createIncidentFormSchema(
  getDates: () => DateRange,
): z.ZodType<IncidentReport, IncidentFields> {
  return incidentFieldsSchema
    .transform((fields): unknown => fields)
    .pipe(incidentReportSchema)
    .refine(
      ({ rescheduledTo }) => {
        const { from, to } = getDates();
        return rescheduledTo === null || (rescheduledTo >= from && rescheduledTo <= to);
      },
      { path: ['rescheduledTo'], message: 'Outside the range of getRescheduleDates' },
    );
}

export function createIncidentCapture(dependencies: IncidentDependencies): IncidentCapture {
  const { clock, commands, drafts, evidenceFiles, locator, platform, profile } = dependencies;
  let photoCopy = Promise.resolve();

  /** A file belongs to one visit, and the proof can still be confirmed for its other receipts. */
  async function copyProofPhotos({ id, order }: IncidentDraft): Promise<void> {
    for (const sourcePath of findProofDraft(drafts.listDrafts(), order.id)?.photoPaths ?? []) {
      const path = `${platform.generateId()}.jpg`;
      await evidenceFiles.copyFile(sourcePath, path);
      await attachPhoto(dependencies, id, path);
    }
  }

  function getRescheduleDates(orderId: string): DateRange {
    const getRange = (time: string | number): DateRange =>
      getRescheduleRange(getBusinessDate(time, profile.getState().businessTimeZone));
    const visitTime = findIncidentDraft(drafts.listDrafts(), orderId)?.stamp?.capturedAt;
    const presentRange = getRange(clock.getTimeMs());
    const { from, to } = visitTime ? getRange(visitTime) : presentRange;
    return { from: from > presentRange.from ? from : presentRange.from, to };
  }

  return {
    getRescheduleDates,

    updateIncident(order, fields) {
      const storedDraft = findIncidentDraft(drafts.listDrafts(), order.id);
      const draft: IncidentDraft = {
        ...fields,
        id: storedDraft?.id ?? platform.generateId(),
        kind: 'incident',
        order: orderSnapshotSchema.parse(order),
        photoPaths: storedDraft?.photoPaths ?? [],
        stamp: storedDraft?.stamp ?? locator.createStamp(),
      };
      drafts.saveDraft(draft);
      if (!storedDraft?.stamp) locator.trackStamp(draft, draft.id);
      if (!storedDraft)
        photoCopy = runBestEffort(
          `copyProofPhotos with draftId=${draft.id}`,
          copyProofPhotos(draft),
        );
      return draft.id;
    },

    async submitIncident(draftId) {
      await photoCopy;
      const draft = drafts.findEditableDraft(draftId);
      if (draft?.kind !== 'incident' || !draft.stamp) {
        throw new Error(`No editable, stamped incident draft with draftId=${draftId}`);
      }
      const {
        order,
        photoPaths,
        stamp: { capturedAt, deviceCapturedAt, fix },
      } = draft;
      const incident = {
        ...createIncidentFormSchema(() => getRescheduleDates(order.id)).parse(draft),
        id: draftId,
        orderId: order.id,
        createdAt: capturedAt,
        deviceCapturedAt,
        photoPaths,
        lat: fix?.lat,
        lng: fix?.lng,
        accuracyM: fix?.accuracyM,
        locationMocked: fix?.mocked,
      };
      await drafts.commitDraft(draft, (writeDrafts) =>
        commands.reportIncident(incident, writeDrafts),
      );
      await discardSupersededDrafts(dependencies, order.id);
    },
  };
}
