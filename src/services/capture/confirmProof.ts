import type { BiometricLabels, BiometricResult, Biometrics } from '../../platform/device';
import type { EvidenceFiles } from '../../platform/storage';
import type { ServerClock } from '../clock/serverClock';
import type { OrderRepository } from '../orders/orderRepository';
import { logFailure } from '../tasks/failureLog';
import type { CourierCommands, DeliveryInput } from './courierCommands';
import { discardSupersededDrafts, type DiscardDependencies } from './discardDraft';
import { findProofDraftById, isSameCustomer, type ProofDraft } from './draft';
import { getEvidencePaths, writeEvidenceFiles } from './proofEvidence';
import { assessProof, findScanBlocker, getCurrentOrder, proofFormSchema } from './proofRules';

export interface CommitDependencies extends DiscardDependencies {
  orders: Pick<OrderRepository, 'store'>;
  evidenceFiles: EvidenceFiles;
  commands: CourierCommands;
  clock: ServerClock;
}

export interface ConfirmationDependencies extends CommitDependencies {
  platform: { biometrics: Biometrics };
  signal: AbortSignal;
}

/** Every result but `saved` leaves the draft as it was. `ignored` answers a repeated tap. */
export type ConfirmationResult =
  | 'saved'
  | 'ignored'
  | 'not_ready'
  | 'write_failed'
  | Exclude<BiometricResult, 'passed' | 'unavailable'>;

export type ConfirmProof = (
  draftId: string,
  labels: BiometricLabels,
) => Promise<ConfirmationResult>;

function isProofComplete({ orders }: CommitDependencies, draft: ProofDraft): boolean {
  const { missingProof, allowsUnattended } = assessProof(draft, orders.store.getState().orderById);
  return (
    findScanBlocker(draft.scans) === null &&
    missingProof.length === 0 &&
    (allowsUnattended || draft.handoverMethod === 'in_person') &&
    proofFormSchema.safeParse(draft).success
  );
}

function buildDeliveries(
  { orders, clock }: CommitDependencies,
  draft: ProofDraft,
  biometricPassed: boolean,
): DeliveryInput[] {
  const receiver = proofFormSchema.parse(draft);
  const { orderById } = orders.store.getState();
  // The scan itself confirms a continuous delivery, however late its fix arrives.
  const confirmedAt = draft.isAutomatic ? undefined : clock.readVisitTime().time;
  return draft.scans.map((scan) => {
    const { deliveryId, order, fix, scannedValue, scanMethod, capturedAt, deviceCapturedAt } = scan;
    if (!fix) throw new Error(`No fix for deliveryId=${deliveryId}`);
    const isOtherHolder =
      receiver.receiverRelation === 'holder' && !isSameCustomer(order, draft.scans[0].order);
    return {
      ...receiver,
      ...getEvidencePaths(draft, scan),
      id: deliveryId,
      orderId: order.id,
      receiverRelation: isOtherHolder ? draft.otherRelation : receiver.receiverRelation,
      scannedValue,
      scanMethod,
      capturedAt,
      deviceCapturedAt,
      confirmedAt,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: fix.accuracyM,
      locationCapturedAt: new Date(fix.capturedAtMs).toISOString(),
      locationMocked: fix.mocked,
      biometricPassed: getCurrentOrder(scan, orderById).highValue ? biometricPassed : null,
    };
  });
}

/** Saves one delivery per scan, all in one transaction. It does not run the biometric prompt. */
export async function commitProof(
  dependencies: CommitDependencies,
  draftId: string,
  { biometricPassed = false, delayMs }: { biometricPassed?: boolean; delayMs?: number },
): Promise<ConfirmationResult> {
  const { commands, drafts, evidenceFiles } = dependencies;
  const draft = drafts.findEditableDraft(draftId);
  if (draft?.kind !== 'proof') return 'ignored';
  if (!isProofComplete(dependencies, draft)) return 'not_ready';

  const deliveries = buildDeliveries(dependencies, draft, biometricPassed);
  try {
    await drafts.commitDraft(draft, async (writeDrafts) => {
      const journalEntries = await writeEvidenceFiles(evidenceFiles, draft);
      await commands.confirmDelivery(deliveries, { journalEntries, delayMs, writeDrafts });
    });
  } catch (error) {
    logFailure(`confirmDelivery with draftId=${draftId}`, error);
    return 'write_failed';
  }
  for (const { orderId } of deliveries) await discardSupersededDrafts(dependencies, orderId);
  return 'saved';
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

export function createProofConfirmer(dependencies: ConfirmationDependencies): ConfirmProof {
  const { drafts, orders, platform, signal } = dependencies;
  /** Drafts whose confirmation has started, from the biometric prompt to the commit. */
  const confirmingDraftIds = new Set<string>();

  return async (draftId, labels) => {
    const draft = findProofDraftById(drafts.listDrafts(), draftId);
    if (!draft || confirmingDraftIds.has(draftId)) return 'ignored';
    if (!isProofComplete(dependencies, draft)) return 'not_ready';

    confirmingDraftIds.add(draftId);
    try {
      const { isHighValue } = assessProof(draft, orders.store.getState().orderById);
      const identity = isHighValue
        ? await checkIdentity(platform.biometrics, labels)
        : 'unavailable';
      if (signal.aborted) return 'ignored';
      if (identity !== 'passed' && identity !== 'unavailable') return identity;
      return await commitProof(dependencies, draftId, { biometricPassed: identity === 'passed' });
    } finally {
      confirmingDraftIds.delete(draftId);
    }
  };
}
