const MIN_ABSENCE_MS = 2500;

/**
 * Returns a predicate that accepts a code once per appearance. The camera reports a code on every
 * frame, so it counts again only after it has been out of view for `MIN_ABSENCE_MS`.
 */
export function createCameraCodeFilter(): (code: string) => boolean {
  const lastSeenAtByCode = new Map<string, number>();
  return (code) => {
    const nowMs = Date.now();
    for (const [seenCode, seenAtMs] of lastSeenAtByCode) {
      if (Math.abs(nowMs - seenAtMs) >= MIN_ABSENCE_MS) lastSeenAtByCode.delete(seenCode);
    }
    const isNew = !lastSeenAtByCode.has(code);
    lastSeenAtByCode.set(code, nowMs);
    return isNew;
  };
}
