import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../../store/toast';
import { useErrorText } from '../../../i18n/errorText';
import { useSyncEvent } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

const TITLE_KEYS = {
  order_reassigned: 'toast.reassigned',
  write_superseded: 'toast.superseded',
  review_already_decided: 'toast.alreadyDecided',
} as const;

const TOAST_DURATION_MS = 8000;

/** Tells the user when the server did not apply one of their writes. */
export function useOutboxToasts(): void {
  const { t } = useTranslation('sync');
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const { stores } = useUserSession();
  useSyncEvent((event) => {
    if (event.type === 'notification_received') return;
    const { orderId, subject, state, lastError } = event.item;
    const { notAppliedCount } = stores.syncStatus.getState();
    const isCancelled =
      stores.orders.getState().orderById.get(orderId ?? '')?.status === 'cancelled';
    const reason = state === 'held' ? t('toast.proofHeld') : getErrorText(lastError);
    displayToast({
      tone: 'warning',
      // Each toast replaces the last, so one that follows other refusals stands for them all.
      ...(event.type !== 'order_reassigned' && notAppliedCount > 1
        ? { title: t('summary.notApplied', { count: notAppliedCount }) }
        : {
            title: t(isCancelled ? 'toast.cancelled' : TITLE_KEYS[event.type]),
            message: subject ? `${subject.receiptNumber} · ${reason}` : reason,
          }),
      durationMs: TOAST_DURATION_MS,
      onPress: () => navigation.navigate('SyncQueue'),
    });
  });
}
