import { getCoordinates, getEffectiveStatus, isVisitCounted } from '@constancia/domain';
import type { OrderDetail, Visit } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { Notice } from '../../../components/Notice';
import { OrderFactsCard } from '../../../components/orders/OrderFactsCard';
import { OrderSummaryCard } from '../../../components/orders/OrderSummaryCard';
import { StatusTimeline } from '../../../components/orders/StatusTimeline';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { CertificateButton } from '../../../components/supervision/CertificateButton';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { VerifiedPositionNotice } from '../../../components/supervision/VerifiedPositionNotice';
import { VisitMap } from '../../../components/supervision/VisitMap';
import { useUnsentOrderIds } from '../../../hooks/useWriteOverlay';
import { useBusinessDate, useProfile } from '../../../store/sessionHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { OrderActions } from '../components/OrderActions';
import { useOrderDetail } from '../hooks/useOrderQueries';

const MAP_HEIGHT = 144;

const isCountedDelivery = (visit: Visit): boolean =>
  visit.kind === 'delivery' && isVisitCounted(visit);

function OrderOverview({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation(['team', 'review']);
  const navigation = useNavigation();
  const isUnsent = useUnsentOrderIds().has(order.id);
  const { customer, customerId, visits, zoneId } = order;
  const mappedVisit = visits.find(isCountedDelivery) ?? visits.find(getCoordinates);
  return (
    <>
      <OrderSummaryCard
        order={order}
        isUnsent={isUnsent}
        map={
          mappedVisit && (
            <VisitMap
              showLegend
              destination={{ ...customer, zoneId }}
              visit={mappedVisit}
              height={MAP_HEIGHT}
            />
          )
        }
      />
      {order.status === 'cancelled' && (
        <Notice tone="neutral" icon="ban-outline" message={t('order.cancelled')} />
      )}
      {order.status === 'delivered' && order.proofIssue === 'rejected' && (
        <Notice tone="warning" icon="alert-circle-outline" message={t('order.proofRejected')} />
      )}
      {customer.isPositionVerified && (
        <VerifiedPositionNotice order={order} message={t('review:position.ofThisAddress')} />
      )}
      <View>
        <OrderFactsCard order={order} courierName={order.courierName} />
        <SplitRow>
          <Button
            variant="text"
            icon="documents-outline"
            label={t('bills.title')}
            onPress={() => navigation.navigate('CustomerBills', { customerId }, { pop: true })}
          />
        </SplitRow>
      </View>
      {visits.map((visit) => (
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
            {!isCountedDelivery(visit) && (
              <CertificateButton variant="text" visit={visit} receiptNumber={order.receiptNumber} />
            )}
          </SplitRow>
        </View>
      ))}
    </>
  );
}

export function TeamOrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation(['team', 'orders']);
  const profile = useProfile();
  const today = useBusinessDate();
  const result = useOrderDetail(route.params.orderId);
  const order = result.data;
  const canChange = !profile.readOnly && order?.status !== 'cancelled';
  const delivery = order?.status === 'delivered' && order.visits.find(isCountedDelivery);
  return (
    <StackScreenLayout
      title={t('orders:detail.title')}
      footer={
        order &&
        (canChange || delivery) && (
          <>
            {canChange && <OrderActions order={order} status={getEffectiveStatus(order, today)} />}
            {delivery && (
              <CertificateButton
                variant="primary"
                visit={delivery}
                receiptNumber={order.receiptNumber}
              />
            )}
          </>
        )
      }
    >
      <ConnectionStatus result={result} />
      {order && <OrderOverview order={order} />}
      {order && order.statusHistory.length > 0 ? (
        <StatusTimeline entries={order.statusHistory} currentUserId={profile.id} />
      ) : (
        <QueryFallback
          result={result}
          errorTitle={t(order ? 'order.historyLoadFailed' : 'order.loadFailed')}
        />
      )}
    </StackScreenLayout>
  );
}
