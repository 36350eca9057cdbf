import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useLastDefinedValue } from '../../../hooks/useLastDefinedValue';
import { getDraftOrder } from '../../../services/capture/draft';
import { useDrafts } from '../../../store/captureHooks';
import { useOrder } from '../../../store/sessionHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { IncidentForm } from '../components/IncidentForm';

export function IncidentScreen({ navigation, route }: StackScreenProps<'Incident'>): ReactElement {
  const { orderId, ...prefill } = route.params;
  const { t } = useTranslation(['delivery', 'common']);
  const assignedOrder = useOrder(orderId);
  const draftOrder = useDrafts(({ drafts }) =>
    drafts.map(getDraftOrder).find(({ id }) => id === orderId),
  );
  // A visit to an order that is reassigned meanwhile is still saved, and held for review.
  const order = useLastDefinedValue(assignedOrder ?? draftOrder);
  const showOrders = (): void => navigation.popTo('CourierTabs', { screen: 'Orders' });

  if (order) return <IncidentForm key={order.id} order={order} prefill={prefill} />;
  return (
    <StackScreenLayout title={t('common:visitKind.incident')}>
      <EmptyState
        icon="swap-horizontal"
        title={t('result.reassigned')}
        message={t('result.reassignedAdvice')}
        action={{ label: t('common:tabs.orders'), onPress: showOrders }}
      />
    </StackScreenLayout>
  );
}
