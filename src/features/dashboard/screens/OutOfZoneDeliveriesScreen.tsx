import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { LinkCard } from '../../../components/supervision/LinkCard';
import { PagedList } from '../../../components/supervision/PagedList';
import { useLivePages } from '../../../hooks/useLiveQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';

/** The deliveries behind one pin of the heat map. */
export function OutOfZoneDeliveriesScreen({
  navigation,
  route: { params: query },
}: StackScreenProps<'OutOfZoneDeliveries'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDateTime } = useFormatter();
  const { supervision } = useUserSession();
  const result = useLivePages({
    queryKey: ['out-of-zone', query],
    fetchPage: (cursor, signal) =>
      supervision.listOutOfZoneDeliveries({ ...query, cursor }, signal),
  });
  return (
    <StackScreenLayout title={t('heatMap.pinListTitle')} scrollable={false}>
      <PagedList
        result={result}
        keyExtractor={({ visitId }) => visitId}
        renderItem={({ item }) => (
          <LinkCard
            icon="location"
            tone="danger"
            title={item.receiptNumber}
            subtitle={item.address}
            caption={`${item.courierName} · ${formatDateTime(item.capturedAt)}`}
            onPress={() => navigation.navigate('ReviewDetail', { visitId: item.visitId })}
          />
        )}
        emptyTitle={t('noDeliveries')}
        errorTitle={t('heatMap.pinListFailed')}
      />
    </StackScreenLayout>
  );
}
