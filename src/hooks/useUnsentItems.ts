import { isUnsent, type OutboxItem } from '../services/outbox/outboxItem';
import { useOutboxItems } from '../store/sessionHooks';

export function useUnsentItems(): OutboxItem[] {
  return useOutboxItems().filter(isUnsent);
}
