import { isUnsent } from '../../../services/outbox/outboxItem';
import { useOutboxItems } from '../../../store/sessionHooks';

/** Contains the id of each visit whose record, or one of whose files, is still to be uploaded. */
export function useUnsentVisitIds(): ReadonlySet<string> {
  const items = useOutboxItems();
  return new Set(
    items.filter(isUnsent).map((item) => (item.kind === 'photo' ? item.payload.visitId : item.id)),
  );
}
