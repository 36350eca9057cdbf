import { skipToken, useQuery } from '@tanstack/react-query';
import {
  ACKNOWLEDGED_WRITES_KEY,
  listOverlayWrites,
  type AcknowledgedWrite,
} from '../services/supervision/acknowledgedWrites';
import { buildWriteOverlay, type WriteOverlay } from '../services/supervision/writeOverlay';
import { useOutboxItems } from '../store/sessionHooks';

/** Returns the supervisor's writes that a result received at `updatedAtMs` can lack. */
export function useWriteOverlay(updatedAtMs: number): WriteOverlay {
  const outboxItems = useOutboxItems();
  const { data: acknowledgedWrites } = useQuery<AcknowledgedWrite[]>({
    queryKey: ACKNOWLEDGED_WRITES_KEY,
    queryFn: skipToken,
  });
  return buildWriteOverlay(listOverlayWrites(acknowledgedWrites ?? [], outboxItems, updatedAtMs));
}

/** Returns the orders that an unsent write changes, bulk writes included. */
export function useUnsentOrderIds(): Pick<ReadonlySet<string>, 'has'> {
  return useWriteOverlay(Infinity).writesByOrderId;
}
