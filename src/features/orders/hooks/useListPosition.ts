import type { Order } from '@constancia/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { listRowOrders, type RouteRow } from '../../../services/orders/routeRows';
import type { Settings } from '../../../services/settings/settingsSchema';
import { runInBackground } from '../../../services/tasks/failureLog';
import { useBusinessDate } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

const SAVE_DELAY_MS = 400;

function readPosition(list: FlashListRef<RouteRow>, date: string): Settings['orderListPosition'] {
  const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  if (scrollOffset <= 0) return null;
  const index = list.getFirstVisibleIndex();
  const rows = list.props.data ?? [];
  const anchorIndex = rows[index]?.type === 'heading' ? index + 1 : index;
  const [order] = rows.slice(anchorIndex, anchorIndex + 1).flatMap(listRowOrders);
  const layout = order && list.getLayout(anchorIndex);
  return layout
    ? { date, orderId: order.id, status: order.status, offset: Math.round(scrollOffset - layout.y) }
    : null;
}

/**
 * Returns list props that store the first visible order, and return to it when the list mounts
 * again that day: after the lock or a restart.
 */
export function useListPosition(
  listRef: RefObject<FlashListRef<RouteRow> | null>,
  rows: readonly RouteRow[],
  isEnabled: boolean,
): { onLoad: () => void; onScroll: () => void } {
  const session = useUserSession();
  const today = useBusinessDate();
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isRestored = useRef(false);
  const getStoredPosition = (): Settings['orderListPosition'] =>
    session.stores.settings.getState().orderListPosition;

  function savePosition(): void {
    if (!isRestored.current || !listRef.current) return;
    const orderListPosition = isEnabled ? readPosition(listRef.current, today) : null;
    if (JSON.stringify(orderListPosition) === JSON.stringify(getStoredPosition())) return;
    runInBackground(session.settings.updateSettings({ orderListPosition }));
  }

  function scheduleSave(): void {
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(savePosition, SAVE_DELAY_MS);
  }

  async function restorePosition(): Promise<void> {
    const position = getStoredPosition();
    if (isEnabled && position?.date === today) {
      // An order that was finished meanwhile has moved to another part of the list.
      const isAnchor = ({ id, status }: Order): boolean =>
        id === position.orderId && status === position.status;
      const index = rows.findIndex((row) => listRowOrders(row).some(isAnchor));
      await listRef.current?.scrollToIndex({ index, viewOffset: position.offset, animated: false });
    }
    isRestored.current = true;
  }

  // A delivery moves another order to the same offset.
  const handleRowsChange = useEffectEvent(scheduleSave);
  useEffect(() => {
    handleRowsChange();
    return () => clearTimeout(saveTimer.current);
  }, [rows]);

  return { onLoad: () => void restorePosition(), onScroll: scheduleSave };
}
