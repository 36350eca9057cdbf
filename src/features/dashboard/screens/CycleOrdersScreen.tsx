import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillRow } from '../../../components/supervision/BillRow';
import { PagedList } from '../../../components/supervision/PagedList';
import { useLivePages } from '../../../hooks/useLiveQuery';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import { CycleScreenLayout } from '../components/CycleScreenLayout';

/** The orders behind one figure of a cycle. */
export function CycleOrdersScreen({ route }: StackScreenProps<'CycleOrders'>): ReactElement {
  const { scope } = route.params;
  const { t } = useTranslation(['cycles', 'team']);
  const { supervision } = useUserSession();
  const result = useLivePages({
    queryKey: ['cycle-bills', scope],
    fetchPage: (cursor, signal) => supervision.listCycleBills({ ...scope, cursor }, signal),
    // A cycle's pages would otherwise fill the offline cache.
    gcTime: 0,
  });
  return (
    <CycleScreenLayout {...route.params} scrollable={false}>
      <PagedList
        result={result}
        keyExtractor={({ orderId }) => orderId}
        renderItem={({ item }) => (
          <BillRow
            bill={item}
            title={item.receiptNumber}
            subtitle={`${item.customerName} · ${item.address}`}
          />
        )}
        emptyTitle={t('noOrders')}
        errorTitle={t('team:orders.loadFailed')}
      />
    </CycleScreenLayout>
  );
}
