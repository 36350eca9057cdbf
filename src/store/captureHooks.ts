import { useStore } from 'zustand';
import type { CaptureService } from '../services/capture/captureService';
import { findProofDraft } from '../services/capture/draft';
import type { DraftsState } from '../services/capture/draftRepository';
import type { LocationState } from '../services/capture/location/locationTracker';
import type { ScanRunState } from '../services/capture/scanRun';
import { useUserSession } from './UserSessionProvider';

export function useCapture(): CaptureService {
  return useUserSession().capture;
}

export function useDrafts<Selected>(selector: (state: DraftsState) => Selected): Selected {
  return useStore(useCapture().drafts, selector);
}

/** True when the Proof screen has a draft to resume for this order. */
export function useHasProofDraft(orderId: string): boolean {
  return useDrafts(({ drafts }) => findProofDraft(drafts, orderId) !== undefined);
}

export function useScanRun<Selected>(selector: (state: ScanRunState) => Selected): Selected {
  return useStore(useCapture().run, selector);
}

export function useLocationState<Selected>(selector: (state: LocationState) => Selected): Selected {
  return useStore(useCapture().location.store, selector);
}
