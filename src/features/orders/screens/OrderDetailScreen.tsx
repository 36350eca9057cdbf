import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { Notice } from '../../../components/Notice';
import { OrderFactsCard } from '../../../components/orders/OrderFactsCard';
import { OrderSummaryCard } from '../../../components/orders/OrderSummaryCard';
import { StatusTimeline } from '../../../components/orders/StatusTimeline';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { useOrder, useProfile } from '../../../store/sessionHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { OrderActions } from '../components/OrderActions';
import { UnavailableOrder } from '../components/UnavailableOrder';

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatter();
  const profile = useProfile();
  const order = useOrder(orderId);
  const { data: visits = [] } = useVisitQuery(['orderVisits', orderId], (history) =>
    history.listOrderVisits(orderId),
  );
  // A notification can replace `orderId` while the previous order's visits are still loaded.
  const evidenceCards = visits
    .filter((visit) => visit.orderId === orderId)
    .reverse()
    .map((visit) => <VisitEvidenceCard key={visit.id} visit={visit} />);

  if (!order) {
    return (
      <StackScreenLayout title={t('detail.title')}>
        <UnavailableOrder orderId={orderId} hasVisits={evidenceCards.length > 0} />
        {evidenceCards}
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout title={t('detail.title')} footer={<OrderActions order={order} />}>
      {order.status === 'rejected' && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t('detail.rejectedMessage')} />
      )}
      {order.status === 'rescheduled' && order.rescheduledTo !== null && (
        <Notice
          tone="violet"
          icon="calendar-outline"
          message={t('detail.rescheduledMessage', { date: formatDate(order.rescheduledTo) })}
        />
      )}
      <OrderSummaryCard order={order} isUnsent={order.isUnsent} />
      <OrderFactsCard order={order} />
      {evidenceCards}
      <StatusTimeline entries={order.statusHistory} currentUserId={profile.id} />
    </StackScreenLayout>
  );
}
