import { isOverdue, type Order } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../Card';
import { FactGrid } from '../FactGrid';

export function OrderFactsCard({
  order,
  courierName,
}: {
  order: Order;
  courierName?: string;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatDayWithDate } = useFormatter();
  return (
    <Card>
      <FactGrid
        facts={[
          { label: t('detail.receiptNumber'), value: order.receiptNumber },
          {
            label: t('detail.dueDate'),
            value: formatDayWithDate(order.dueDate),
            tone: isOverdue(order, today) ? 'danger' : undefined,
          },
          { label: t('detail.qrValue'), value: order.qrValue },
          { label: t('detail.routeStop'), value: order.routeSequence?.toString() },
          {
            label: t('detail.rescheduledTo'),
            value: order.rescheduledTo && formatDayWithDate(order.rescheduledTo),
          },
          { label: t('detail.courier'), value: courierName },
          { label: t('detail.accountNumber'), value: order.customer.accountNumber },
          { label: t('detail.cycle'), value: order.cycle },
          {
            label: t('detail.requiredProof'),
            value: order.requiredProof.map((kind) => t(`common:proofKind.${kind}`)).join(' · '),
            tone: 'violet',
          },
        ]}
      />
    </Card>
  );
}
