import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { Notice } from '../../../components/Notice';
import { OrderFactsCard } from '../../../components/orders/OrderFactsCard';
import { OrderSummaryCard } from '../../../components/orders/OrderSummaryCard';
import { StatusTimeline } from '../../../components/orders/StatusTimeline';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useOrder, useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import { OrderActions } from '../components/OrderActions';
import { OrderStateNotices } from '../components/OrderStateNotices';
import { UnavailableOrder } from '../components/UnavailableOrder';
import { useFetchedOrder } from '../hooks/useFetchedOrders';

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation(['orders', 'common']);
  const session = useUserSession();
  const profile = useProfile();
  const localOrder = useOrder(orderId);
  const fetchedOrder = useFetchedOrder(orderId);
  const order = localOrder ?? fetchedOrder;
  const detail = useQuery({
    queryKey: ['local', 'fetchedOrder', orderId],
    queryFn: () => session.orders.fetchOrder(orderId),
    enabled: order !== localOrder,
    gcTime: 0,
  });
  const fetchedDetail = localOrder ? undefined : detail.data;
  const { data: localVisits = [] } = useVisitQuery(['orderVisits', orderId], (history) =>
    history.listOrderVisits(orderId),
  );
  // A notification can replace `orderId` while the previous order's visits are still loaded.
  const evidenceCards = (fetchedDetail?.visits ?? localVisits)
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
  const { statusHistory } = fetchedDetail ?? order;
  return (
    <StackScreenLayout
      title={t('detail.title')}
      footer={localOrder && <OrderActions order={order} />}
    >
      <OrderStateNotices order={order} />
      {!localOrder && detail.isError && (
        <Notice
          icon="cloud-offline-outline"
          message={t('detail.visitsUnavailable')}
          action={{ label: t('common:actions.retry'), onPress: detail.refetch }}
        />
      )}
      <OrderSummaryCard order={order} isUnsent={order.isUnsent} />
      <OrderFactsCard order={order} />
      {evidenceCards}
      {statusHistory.length > 0 && (
        <StatusTimeline entries={statusHistory} currentUserId={profile.id} />
      )}
    </StackScreenLayout>
  );
}
