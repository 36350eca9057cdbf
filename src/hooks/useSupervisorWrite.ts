import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../store/toast';
import { useUserSession } from '../store/UserSessionProvider';
import { useErrorToast } from './useErrorToast';
import { useSensitiveOperationGuard } from './useSensitiveOperationGuard';

interface SupervisorWrite {
  enqueue: () => Promise<unknown>;
  successTitle: string;
  /** Asks for the optional biometric check first. */
  isSensitive: boolean;
}

/** Returns a function that queues one write at a time, and resolves to whether it was queued. */
export function useSupervisorWrite(): (write: SupervisorWrite) => Promise<boolean> {
  const { t } = useTranslation('team');
  const { stores } = useUserSession();
  const confirmIdentity = useSensitiveOperationGuard();
  const showError = useErrorToast();
  const isWritingRef = useRef(false);

  return async ({ enqueue, successTitle, isSensitive }) => {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    try {
      if (isSensitive && !(await confirmIdentity())) return false;
      await enqueue();
      const message = stores.syncStatus.getState().isOnline ? undefined : t('live.queued');
      displayToast({ tone: 'success', title: successTitle, message });
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      isWritingRef.current = false;
    }
  };
}
