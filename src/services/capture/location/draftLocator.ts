import type { ServerClock } from '../../clock/serverClock';
import type { Draft, VisitStamp } from '../draft';
import type { DraftRepository } from '../draftRepository';
import { isAccurateFix, type LocationFix } from './locationFix';
import type { LocationTracker } from './locationTracker';

/** An incident cannot be marked as located late, so a later fix would misplace it. */
const MAX_INCIDENT_FIX_DELAY_MS = 60_000;

/** Gives each draft the time and position of its door, whichever screen is showing. */
export interface DraftLocator {
  /** Returns the present time, with a recent fix when there is one. */
  createStamp(): VisitStamp;
  /** Waits for a better fix for a stored draft's new stamp, and ends the wait of every other draft. */
  trackStamp(draft: Draft, visitId: string): void;
  /** Ends every wait, and stops following the drafts. */
  dispose(): void;
}

interface LocatorDependencies {
  drafts: DraftRepository;
  location: LocationTracker;
  clock: ServerClock;
}

function listStamps(draft: Draft): { visitId: string; stamp: VisitStamp }[] {
  if (draft.kind === 'proof')
    return draft.scans.map((stamp) => ({ visitId: stamp.deliveryId, stamp }));
  return draft.stamp ? [{ visitId: draft.id, stamp: draft.stamp }] : [];
}

function findStamp(draft: Draft, visitId: string): VisitStamp | undefined {
  return listStamps(draft).find((entry) => entry.visitId === visitId)?.stamp;
}

export function createDraftLocator({ drafts, location, clock }: LocatorDependencies): DraftLocator {
  const acquisitionByVisitId = new Map<string, AbortController>();
  let releaseWatch: (() => void) | null = null;

  function convertFixTime(fix: LocationFix): LocationFix {
    return { ...fix, capturedAtMs: clock.getTimeMs() - (Date.now() - fix.capturedAtMs) };
  }

  // A scan can move to another draft, so it is found by its own id.
  function updateStamp(visitId: string, changes: Partial<VisitStamp>): void {
    const draft = drafts.listDrafts().find((candidate) => findStamp(candidate, visitId));
    if (draft?.kind === 'proof') {
      const scans = draft.scans.map((scan) =>
        scan.deliveryId === visitId ? { ...scan, ...changes } : scan,
      );
      drafts.saveDraft({ ...draft, scans: scans as typeof draft.scans });
    } else if (draft?.stamp) {
      drafts.saveDraft({ ...draft, stamp: { ...draft.stamp, ...changes } });
    }
  }

  function endAcquisition(visitId: string, changes?: Partial<VisitStamp>): void {
    acquisitionByVisitId.get(visitId)?.abort();
    if (acquisitionByVisitId.delete(visitId))
      updateStamp(visitId, { ...changes, isLocating: false });
  }

  function startAcquisition(visitId: string): void {
    const controller = new AbortController();
    acquisitionByVisitId.set(visitId, controller);
    const storeFix = (fix: LocationFix): void =>
      (isAccurateFix(fix) ? endAcquisition : updateStamp)(visitId, { fix: convertFixTime(fix) });
    void location
      .acquireLocationFix(storeFix, controller.signal)
      .then(() => endAcquisition(visitId));
  }

  function storeLateFix(fix: LocationFix): void {
    for (const draft of drafts.listDrafts()) {
      for (const { visitId, stamp } of listStamps(draft)) {
        if (stamp.fix || stamp.isLocating) continue;
        const delayMs = Math.abs(fix.capturedAtMs - Date.parse(stamp.capturedAt));
        if (draft.kind === 'proof' || delayMs <= MAX_INCIDENT_FIX_DELAY_MS)
          updateStamp(visitId, { fix });
      }
    }
  }

  // A cold receiver without assistance data needs minutes of uninterrupted operation.
  function updateWatch(): void {
    const lacksFix = drafts
      .listDrafts()
      .some((draft) => draft.kind === 'proof' && draft.scans.some(({ fix }) => !fix));
    if (lacksFix === (releaseWatch !== null)) return;
    releaseWatch?.();
    releaseWatch = lacksFix ? location.retainWatch() : null;
    if (lacksFix) void location.checkAccess();
  }

  const unsubscribeFromDrafts = drafts.store.subscribe(updateWatch);
  const unsubscribeFromLocation = location.store.subscribe(({ latestFix }, previous) => {
    if (latestFix && latestFix !== previous.latestFix) storeLateFix(convertFixTime(latestFix));
  });
  updateWatch();

  return {
    createStamp() {
      const { time, deviceTime } = clock.readVisitTime();
      const fix = location.findRecentFix();
      return {
        capturedAt: time,
        deviceCapturedAt: deviceTime,
        fix: fix && convertFixTime(fix),
        isLocating: !fix || !isAccurateFix(fix),
      };
    },
    trackStamp(draft, visitId) {
      for (const otherVisitId of [...acquisitionByVisitId.keys()]) {
        if (!findStamp(draft, otherVisitId)) endAcquisition(otherVisitId);
      }
      if (findStamp(draft, visitId)?.isLocating) startAcquisition(visitId);
    },
    dispose() {
      unsubscribeFromDrafts();
      unsubscribeFromLocation();
      for (const visitId of [...acquisitionByVisitId.keys()]) endAcquisition(visitId);
    },
  };
}
