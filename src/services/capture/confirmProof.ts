import { handoverSchema, isHandoverAllowed, type Handover } from '@constancia/domain';
import type { z } from 'zod';
import type { BiometricLabels, BiometricResult, Biometrics } from '../../platform/device';
import type { EvidenceFiles } from '../../platform/storage';
import type { OrderRepository } from '../orders/orderRepository';
import { logFailure } from '../tasks/failureLog';
import type { CourierCommands, DeliveryInput } from './courierCommands';
import { discardSupersededDrafts, type DiscardDependencies } from './discardDraft';
import type { DraftScan, OrderSnapshot, ProofDraft } from './draft';
import { findProofDraftById, isScanExpired, proofFieldsSchema } from './draft';
import { getEvidencePaths, writeEvidenceFiles } from './proofEvidence';

export interface ConfirmationDependencies extends DiscardDependencies {
  platform: { biometrics: Biometrics };
  orders: Pick<OrderRepository, 'store'>;
  evidenceFiles: EvidenceFiles;
  commands: CourierCommands;
  signal: AbortSignal;
  /** Drafts whose confirmation has started, from the biometric prompt to the commit. */
  confirmingDraftIds: Set<string>;
}

/** Why a proof cannot be confirmed yet, whatever its fields hold. */
export type ScanBlocker = 'expired' | 'locating' | 'no_fix';

/** Every result but `saved` leaves the draft as it was. `ignored` answers a repeated tap. */
export type ConfirmationResult =
  | 'saved'
  | 'ignored'
  | 'not_ready'
  | 'write_failed'
  | Exclude<BiometricResult, 'passed' | 'unavailable'>;

/** Applies the domain's rules to the form. A typed receiver is dropped from an unattended handover. */
export const proofFormSchema = proofFieldsSchema
  .transform((fields): z.input<typeof handoverSchema> => {
    if (fields.handoverMethod !== 'in_person') return { handoverMethod: fields.handoverMethod };
    return { ...fields, receiverName: fields.receiverName.trim() || null };
  })
  .pipe(handoverSchema);

export function findScanBlocker(scans: DraftScan[], nowMs: number): ScanBlocker | null {
  if (scans.some((scan) => isScanExpired(scan, nowMs))) return 'expired';
  if (scans.some(({ isLocating }) => isLocating)) return 'locating';
  return scans.some(({ fix }) => !fix) ? 'no_fix' : null;
}

/** Returns the order as last downloaded, or its snapshot once it has left the courier. */
function getCurrentOrder(
  { orders }: ConfirmationDependencies,
  { order }: DraftScan,
): OrderSnapshot {
  return orders.store.getState().orderById.get(order.id) ?? order;
}

function buildDelivery(
  draft: ProofDraft,
  scan: DraftScan,
  handover: Handover,
  biometricPassed: boolean | null,
): DeliveryInput | null {
  const { fix } = scan;
  return (
    fix && {
      ...handover,
      ...getEvidencePaths(draft, scan),
      id: scan.deliveryId,
      orderId: scan.order.id,
      scannedValue: scan.scannedValue,
      scanMethod: scan.scanMethod,
      capturedAt: scan.capturedAt,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: fix.accuracyM,
      locationCapturedAt: new Date(fix.capturedAtMs).toISOString(),
      locationMocked: fix.mocked,
      biometricPassed,
    }
  );
}

/** Saves one delivery per scan, all in one transaction. It does not run the biometric prompt. */
export async function commitProof(
  capture: ConfirmationDependencies,
  draftId: string,
  { biometricPassed }: { biometricPassed: boolean },
): Promise<ConfirmationResult> {
  const draft = capture.drafts.findEditableDraft(draftId);
  if (draft?.kind !== 'proof' || capture.signal.aborted) return 'ignored';
  const handover = proofFormSchema.safeParse(draft).data;
  const deliveries = draft.scans.flatMap((scan) => {
    const order = getCurrentOrder(capture, scan);
    if (!handover || !isHandoverAllowed(order, handover.handoverMethod)) return [];
    return buildDelivery(draft, scan, handover, order.highValue ? biometricPassed : null) ?? [];
  });
  if (deliveries.length < draft.scans.length) return 'not_ready';

  try {
    await capture.drafts.commitDraft(draft, async () => {
      const journalEntries = await writeEvidenceFiles(capture.evidenceFiles, draft);
      await capture.commands.confirmDelivery(deliveries, journalEntries);
    });
  } catch (error) {
    logFailure(`confirmDelivery with draftId=${draftId}`, error);
    return 'write_failed';
  }
  for (const { orderId } of deliveries) await discardSupersededDrafts(capture, orderId);
  return 'saved';
}

export async function confirmProof(
  capture: ConfirmationDependencies,
  draftId: string,
  biometricLabels: BiometricLabels,
): Promise<ConfirmationResult> {
  const { confirmingDraftIds, platform } = capture;
  const draft = findProofDraftById(capture.drafts.listDrafts(), draftId);
  if (!draft || confirmingDraftIds.has(draftId)) return 'ignored';
  if (findScanBlocker(draft.scans, Date.now())) return 'not_ready';

  confirmingDraftIds.add(draftId);
  try {
    const isHighValue = draft.scans.some((scan) => getCurrentOrder(capture, scan).highValue);
    const biometricResult = isHighValue
      ? await checkIdentity(platform.biometrics, biometricLabels)
      : null;
    if (biometricResult && biometricResult !== 'passed' && biometricResult !== 'unavailable') {
      return biometricResult;
    }
    return await commitProof(capture, draftId, { biometricPassed: biometricResult === 'passed' });
  } finally {
    confirmingDraftIds.delete(draftId);
  }
}

async function checkIdentity(
  biometrics: Biometrics,
  labels: BiometricLabels,
): Promise<BiometricResult> {
  try {
    return (await biometrics.isAvailable()) ? await biometrics.authenticate(labels) : 'unavailable';
  } catch (error) {
    logFailure('authenticate', error);
    return 'failed';
  }
}
