import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../../store/toast';
import { useErrorText } from '../../../i18n/errorText';
import { useSyncEvent } from '../../../store/sessionHooks';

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
  useSyncEvent((event) => {
    if (event.type === 'notification_received') return;
    const { subject, state, lastError } = event.item;
    const reason = state === 'held' ? t('toast.proofHeld') : getErrorText(lastError);
    displayToast({
      tone: 'warning',
      title: t(TITLE_KEYS[event.type]),
      message: subject ? `${subject.receiptNumber} · ${reason}` : reason,
      durationMs: TOAST_DURATION_MS,
      onPress: () => navigation.navigate('SyncQueue'),
    });
  });
}
