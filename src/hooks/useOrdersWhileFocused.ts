import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LocalOrder } from '../services/orders/localOrder';
import { useUserSession } from '../store/UserSessionProvider';

/** Catches up when the screen regains the focus, so that a covered list does not slow a scan. */
export function useOrdersWhileFocused(): readonly LocalOrder[] {
  const store = useUserSession().stores.orders;
  const [orders, setOrders] = useState(store.getState().orders);
  useFocusEffect(
    useCallback(() => {
      const updateOrders = (): void => setOrders(store.getState().orders);
      updateOrders();
      return store.subscribe(updateOrders);
    }, [store]),
  );
  return orders;
}
