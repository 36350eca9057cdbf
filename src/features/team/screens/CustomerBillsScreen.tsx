import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import type { StackScreenProps } from '../../../types/navigation';
import { CustomerBillList } from '../components/CustomerBillList';
import { useCustomerBills } from '../hooks/useOrderQueries';

export function CustomerBillsScreen({ route }: StackScreenProps<'CustomerBills'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation('team');
  const result = useCustomerBills(customerId);
  const customer = result.data?.find(({ id }) => id === customerId);
  return (
    <StackScreenLayout title={t('bills.title')}>
      <ConnectionStatus result={result} />
      {customer && <CustomerBillList customer={customer} />}
      {result.data && !customer && <EmptyState icon="map-outline" title={t('bills.otherZone')} />}
      {!result.data && <QueryFallback result={result} errorTitle={t('bills.loadFailed')} />}
    </StackScreenLayout>
  );
}
