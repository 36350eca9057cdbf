import type { Coordinates } from '@constancia/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { LocationAccess } from '../../../platform/location';
import {
  createLocationTracker,
  type LocationTracker,
} from '../../../services/location/locationTracker';
import { usePlatform } from '../../../store/PlatformContext';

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
  const { location } = usePlatform();
  const trackerRef = useRef<LocationTracker | null>(null);
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const [failedAccess, setFailedAccess] = useState<LocationAccess | null>(null);

  const refreshOrigin = useCallback(async () => {
    if (!isEnabled) return;
    trackerRef.current?.dispose();
    const tracker = createLocationTracker(location);
    trackerRef.current = tracker;
    setFailedAccess(null);
    const access = await tracker.checkAccess();
    const fix = access === 'granted' ? await tracker.acquireLocationFix(() => {}) : null;
    if (trackerRef.current !== tracker) return;
    setOrigin(fix);
    if (!fix) setFailedAccess(access);
  }, [isEnabled, location]);

  useFocusEffect(
    useCallback(() => {
      void refreshOrigin();
      return () => {
        trackerRef.current?.dispose();
        trackerRef.current = null;
      };
    }, [refreshOrigin]),
  );

  return { origin: isEnabled ? origin : null, failedAccess, refreshOrigin };
}
