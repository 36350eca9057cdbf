import { computeDistanceM, type Coordinates } from '@constancia/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LocationAccess } from '../../../platform/location';
import { useCapture } from '../../../store/captureHooks';

// A smaller change is GPS noise, which must not reorder the list.
const MIN_MOVE_M = 15;

export interface SortOrigin {
  origin: Coordinates | null;
  /** Why the last attempt gave no position; `granted` means that no fix arrived in time. */
  failedAccess: LocationAccess | null;
  refreshOrigin: () => void;
}

/**
 * The position for "nearest first". It is taken once each time the list comes into view, because
 * following the courier would move rows under their thumb and keep the GPS on.
 */
export function useSortOrigin(isEnabled: boolean): SortOrigin {
  const { location } = useCapture();
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const [failedAccess, setFailedAccess] = useState<LocationAccess | null>(null);

  const refreshOrigin = useCallback(() => {
    if (!isEnabled) return;
    setFailedAccess(null);
    void location.checkAccess().then(async (access) => {
      const fix = access === 'granted' ? await location.acquireLocationFix(() => {}) : null;
      setOrigin((previous) =>
        previous && fix && computeDistanceM(previous, fix) < MIN_MOVE_M ? previous : fix,
      );
      setFailedAccess(fix ? null : access);
    });
  }, [isEnabled, location]);
  useFocusEffect(refreshOrigin);

  return { origin: isEnabled ? origin : null, failedAccess, refreshOrigin };
}
