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
import { useProfile, useSyncStatus } from '../../../store/sessionHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { CertificateButton } from '../components/CertificateButton';
import { OrderActions } from '../components/OrderActions';
import { useOrderDetail } from '../hooks/useOrderQueries';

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
          {order.statusHistory.length > 0 ? (
            <StatusTimeline entries={order.statusHistory} currentUserId={profile.id} />
          ) : (
            <QueryFallback result={result} errorTitle={t('order.historyLoadFailed')} />
          )}
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('order.loadFailed')} />
      )}
    </StackScreenLayout>
  );
}
