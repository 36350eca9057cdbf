import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonList } from '../../../components/Skeleton';
import { useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';

/** For an order that is not in the courier's list: it has left, or has yet to download. */
export function UnavailableOrder({
  orderId,
  hasVisits,
}: {
  orderId: string;
  hasVisits: boolean;
}): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation<StackScreenProps<'OrderDetail'>['navigation']>();
  const session = useUserSession();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const { data: hiddenOrder, isPending } = useQuery({
    queryKey: ['local', 'hiddenOrder', orderId],
    queryFn: () => session.orders.findOrder(orderId),
    gcTime: 0,
  });
  const action = {
    label: t('detail.backToOrders'),
    onPress: () => navigation.popTo('CourierTabs', { screen: 'Orders' }),
  };

  // A notification can open an order just before the download that brings it.
  if (isPending || (!hiddenOrder && isSyncing)) return <SkeletonList rowCount={3} />;
  return hiddenOrder ? (
    <EmptyState
      icon="swap-horizontal"
      tone="warning"
      title={t('detail.reassignedTitle')}
      message={t(hasVisits ? 'detail.reassignedVisitMessage' : 'detail.reassignedMessage', {
        receiptNumber: hiddenOrder.receiptNumber,
      })}
      action={action}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
      action={action}
    />
  );
}
