import { getVisitTime, type OrderDetail } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { OrderFactsCard } from '../../../components/orders/OrderFactsCard';
import { OrderSummaryCard } from '../../../components/orders/OrderSummaryCard';
import { StatusTimeline } from '../../../components/orders/StatusTimeline';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useLiveQuery, type LiveResult } from '../../../hooks/useLiveQuery';
import { useTeam } from '../../../hooks/useTeam';
import { useUnsentItems } from '../../../hooks/useUnsentItems';
import {
  applyQueuedDecision,
  applyQueuedOrderWrites,
} from '../../../services/supervision/queuedWrites';
import { useProfile, useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import { CertificateButton } from '../components/CertificateButton';
import { OrderActions } from '../components/OrderActions';

/** Returns the order with the queued writes applied, and its visits newest first. */
function useOrderDetail(orderId: string): LiveResult<OrderDetail> {
  const { api } = useUserSession();
  const unsentItems = useUnsentItems();
  const team = useTeam();
  const result = useLiveQuery({
    queryKey: ['order', orderId],
    queryFn: () => api.getOrder(orderId),
  });
  if (!result.data) return result;
  const order = applyQueuedOrderWrites(result.data, unsentItems);
  const courierName =
    team.data?.find(({ id }) => id === order.courierId)?.name ?? order.courierName;
  const visits = order.visits
    .map((visit) => applyQueuedDecision(visit, unsentItems))
    .sort((left, right) => Date.parse(getVisitTime(right)) - Date.parse(getVisitTime(left)));
  return { ...result, data: { ...order, courierName, visits } };
}

export function TeamOrderDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation(['team', 'orders']);
  const profile = useProfile();
  const isUnsent = useSyncStatus(({ unsentOrderIds }) => unsentOrderIds.has(orderId));
  const result = useOrderDetail(orderId);
  const order = result.data;
  return (
    <StackScreenLayout
      title={t('orders:detail.title')}
      footer={order && <OrderActions order={order} />}
    >
      <ConnectionStatus result={result} />
      {order ? (
        <>
          <OrderSummaryCard order={order} isUnsent={isUnsent} />
          <OrderFactsCard order={order} courierName={order.courierName} />
          {order.visits.map((visit) => (
            <View key={visit.id}>
              <VisitEvidenceCard visit={visit} />
              <SplitRow>
                {visit.reviewState !== 'none' && (
                  <Button
                    variant="text"
                    icon="shield-checkmark-outline"
                    label={t('order.openReview')}
                    onPress={() =>
                      navigation.navigate('ReviewDetail', { visitId: visit.id }, { pop: true })
                    }
                  />
                )}
                {visit.kind === 'delivery' && visit.outcomeState !== 'applied' && (
                  <CertificateButton
                    variant="text"
                    deliveryId={visit.id}
                    receiptNumber={order.receiptNumber}
                  />
                )}
              </SplitRow>
            </View>
          ))}
          <StatusTimeline entries={order.statusHistory} currentUserId={profile.id} />
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('order.loadFailed')} />
      )}
    </StackScreenLayout>
  );
}
