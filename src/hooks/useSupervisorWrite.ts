import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/errorText';
import type { WriteOutcome } from '../services/sync/writeOutcome';
import { displayToast, type ToastContent } from '../store/toast';
import { useUserSession } from '../store/UserSessionProvider';
import { useErrorToast } from './useErrorToast';
import { useSensitiveOperationGuard } from './useSensitiveOperationGuard';

const MAX_NAMED_RECEIPT_COUNT = 3;

interface SupervisorWrite {
  /** Resolves to the ids of the queued outbox items. */
  enqueue: () => Promise<string[]>;
  /** Shown only once the server has applied the write. */
  sentTitle: string;
  queuedTitle?: string;
  /** Names the changed record in each message. */
  subject?: string;
  /** Asks for the optional biometric check first. */
  isSensitive: boolean;
}

/**
 * Returns a function that queues one write at a time, and resolves to whether it was queued. A toast
 * then reports whether the server applied it, refused it or has yet to receive it.
 */
export function useSupervisorWrite(): (write: SupervisorWrite) => Promise<boolean> {
  const { t } = useTranslation('team');
  const { sync } = useUserSession();
  const confirmIdentity = useSensitiveOperationGuard();
  const getErrorText = useErrorText();
  const showError = useErrorToast();
  const isWritingRef = useRef(false);

  function describeOutcome(write: SupervisorWrite, outcome: WriteOutcome): ToastContent {
    const { sentTitle, queuedTitle = t('write.queued'), subject } = write;
    const prefixSubject = (text: string): string => (subject ? `${subject}\n${text}` : text);
    if (outcome.type === 'sent') return { tone: 'success', title: sentTitle, message: subject };
    if (outcome.type === 'queued') {
      return { tone: 'info', title: queuedTitle, message: prefixSubject(t('write.saved')) };
    }
    const count = outcome.skippedRecords.length;
    if (count === 0) {
      const errorText = getErrorText(outcome.errorCode);
      return { tone: 'danger', title: t('write.refused'), message: prefixSubject(errorText) };
    }
    const receiptNumbers = outcome.skippedRecords
      .flatMap(({ receiptNumber }) => receiptNumber ?? [])
      .slice(0, MAX_NAMED_RECEIPT_COUNT);
    return {
      tone: 'warning',
      title: t('write.skipped', { count }),
      message: [...receiptNumbers, ...(count > receiptNumbers.length ? ['…'] : [])].join(', '),
    };
  }

  async function submitWrite(write: SupervisorWrite): Promise<boolean> {
    if (write.isSensitive && !(await confirmIdentity())) return false;
    void sync
      .waitForOutcome(await write.enqueue())
      .then((outcome) => displayToast(describeOutcome(write, outcome)));
    return true;
  }

  return async (write) => {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    const isQueued = await submitWrite(write).catch((error: unknown) => {
      showError(error);
      return false;
    });
    isWritingRef.current = false;
    return isQueued;
  };
}
