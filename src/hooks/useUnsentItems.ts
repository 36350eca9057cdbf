import { useMemo } from 'react';
import { isUnsent, type OutboxItem } from '../services/outbox/outboxItem';
import { useOutboxItems } from '../store/sessionHooks';

export function useUnsentItems(): OutboxItem[] {
  const items = useOutboxItems();
  return useMemo(() => items.filter(isUnsent), [items]);
}
