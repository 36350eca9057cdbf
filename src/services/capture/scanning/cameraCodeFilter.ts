import { isPaymentCode } from './codeMatcher';

const MIN_ABSENCE_MS = 2500;
/** How long an unknown code waits for the receipt's own code to enter the frame. */
const UNKNOWN_CODE_DELAY_MS = 1200;

interface CameraCodeHandlers {
  isRouteCode(code: string): boolean;
  onCode(code: string): void;
}

export interface CameraCodeFilter {
  recordCode(code: string): void;
  dispose(): void;
}

/**
 * Reports a code once per appearance: the camera reads it on every frame, so it counts again only
 * after `MIN_ABSENCE_MS` out of view. Ignores payment codes, and any code printed beside an order's.
 */
export function createCameraCodeFilter({
  isRouteCode,
  onCode,
}: CameraCodeHandlers): CameraCodeFilter {
  const lastSeenAtByCode = new Map<string, number>();
  let unknownCodeTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    recordCode(code) {
      const nowMs = Date.now();
      for (const [seenCode, seenAtMs] of lastSeenAtByCode) {
        if (Math.abs(nowMs - seenAtMs) >= MIN_ABSENCE_MS) lastSeenAtByCode.delete(seenCode);
      }
      const isNew = !lastSeenAtByCode.has(code);
      lastSeenAtByCode.set(code, nowMs);
      if (!isNew) return;
      if (isRouteCode(code)) {
        clearTimeout(unknownCodeTimer);
        onCode(code);
      } else if (!isPaymentCode(code) && ![...lastSeenAtByCode.keys()].some(isRouteCode)) {
        clearTimeout(unknownCodeTimer);
        unknownCodeTimer = setTimeout(() => onCode(code), UNKNOWN_CODE_DELAY_MS);
      }
    },
    dispose: () => clearTimeout(unknownCodeTimer),
  };
}
