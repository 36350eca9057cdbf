import type { Order } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { PROOF_ISSUE_MARKS } from '../../../components/orders/OrderBadges';
import { useFormatter } from '../../../i18n/useFormatter';

/** Explains why an order needs no visit, or why its delivery does not count. */
export function OrderStateNotices({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatter();
  const { status, proofIssue, rescheduledTo } = order;
  return (
    <>
      {proofIssue !== null && (
        <Notice
          {...PROOF_ISSUE_MARKS[proofIssue]}
          message={t(`proofIssue.${proofIssue}.message`)}
        />
      )}
      {status === 'cancelled' && (
        <Notice icon="ban-outline" message={t('detail.cancelledMessage')} />
      )}
      {status === 'rejected' && proofIssue === null && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t('detail.rejectedMessage')} />
      )}
      {status === 'rescheduled' && proofIssue === null && rescheduledTo !== null && (
        <Notice
          tone="violet"
          icon="calendar-outline"
          message={t('detail.rescheduledMessage', { date: formatDate(rescheduledTo) })}
        />
      )}
    </>
  );
}
