import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { EMPTY_ORDER_FILTER } from '../../../services/orders/orderFilter';
import type { StackScreenProps } from '../../../types/navigation';
import { FilteredOrders } from '../components/FilteredOrders';
import { SendAlertButton } from '../components/SendAlertButton';

/** The orders behind a Dashboard figure. Default filters would make the list differ from it. */
export function TeamOrdersScreen({ route }: StackScreenProps<'TeamOrders'>): ReactElement {
  const { title, query = {}, zoneId, statuses = [], dateRange = null } = route.params;
  const { t } = useTranslation('team');
  return (
    <StackScreenLayout
      title={title}
      scrollable={false}
      headerAction={zoneId !== undefined && <SendAlertButton zoneId={zoneId} />}
    >
      <FilteredOrders
        query={query}
        initialFilter={{
          ...EMPTY_ORDER_FILTER,
          statuses,
          zoneIds: zoneId === undefined ? [] : [zoneId],
          date: dateRange,
        }}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t(query.overdue ? 'orders.noOverdueTitle' : 'orders.noneTitle'),
          message: query.overdue ? t('orders.noOverdueMessage') : undefined,
        }}
      />
    </StackScreenLayout>
  );
}
