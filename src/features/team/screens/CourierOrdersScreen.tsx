import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useTeam } from '../../../hooks/useTeam';
import { useProfile, useSettings } from '../../../store/sessionHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { CourierCard } from '../components/CourierCard';
import { FilteredOrders } from '../components/FilteredOrders';
import { SendAlertButton } from '../components/SendAlertButton';
import { useRouteStops } from '../hooks/useOrderQueries';
import { useTeamClock } from '../hooks/useTeamClock';

export function CourierOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'CourierOrders'>): ReactElement {
  const { courierId, name } = route.params;
  const { t } = useTranslation('team');
  const { readOnly } = useProfile();
  const clock = useTeamClock();
  const defaultFilter = useSettings((settings) => settings.defaultOrderFilter);
  const courier = useTeam().data?.find(({ id }) => id === courierId);
  const canMoveOrders = !readOnly && courier !== undefined && courier.openCount > 0;
  // Loaded ahead, so that the whole route can be moved after the connection is lost.
  useRouteStops(courierId, canMoveOrders);
  return (
    <StackScreenLayout
      title={name}
      scrollable={false}
      headerAction={courier?.active && <SendAlertButton courierId={courierId} />}
      footer={
        canMoveOrders && (
          <Button
            icon="swap-horizontal"
            label={t('move.title')}
            onPress={() => navigation.navigate('MoveOrders', route.params)}
          />
        )
      }
    >
      <FilteredOrders
        query={{ courier: courierId }}
        initialFilter={defaultFilter}
        summary={courier && <CourierCard courier={courier} clock={clock} />}
        emptyState={{
          icon: 'receipt-outline',
          title: t('orders.emptyTitle'),
          message: t('orders.emptyMessage'),
        }}
      />
    </StackScreenLayout>
  );
}
