import { getVisitResult, getVisitTime } from '@constancia/domain';
import type { CertifiedVisit, CustomerBills, Order, TeamMember } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { OrderRow } from '../../../components/orders/OrderRow';
import { SearchBox } from '../../../components/SearchBox';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { LinkCard } from '../../../components/supervision/LinkCard';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useStableRows } from '../../../hooks/useStableRows';
import { useTeam } from '../../../hooks/useTeam';
import { useUnsentOrderIds } from '../../../hooks/useWriteOverlay';
import { useFormatter } from '../../../i18n/useFormatter';
import { getActiveSearch } from '../../../services/orders/orderFilter';
import {
  filterCouriersByName,
  sortCouriersByUrgency,
} from '../../../services/supervision/teamMembers';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { CourierCard } from '../components/CourierCard';
import { CustomerBillList } from '../components/CustomerBillList';
import { ScopeNotice } from '../components/ScopeNotice';
import { SendAlertButton } from '../components/SendAlertButton';
import { useTeamClock } from '../hooks/useTeamClock';
import { useTeamSearch, type SearchMatches } from '../hooks/useTeamSearch';

type TeamRow = { id: string } & (
  | { type: 'courier'; courier: TeamMember }
  | { type: 'certificate'; certified: CertifiedVisit }
  | { type: 'customer'; customer: CustomerBills }
  | { type: 'scope' }
  | { type: 'order'; order: Order }
);

/** An order that a customer's bills already list has no row of its own. */
function listMatchRows({ certifiedVisits, customers, orders }: SearchMatches): TeamRow[] {
  const billOrderIds = new Set(customers.flatMap(({ bills }) => bills.map((bill) => bill.orderId)));
  return [
    ...certifiedVisits.map(
      (certified) => ({ type: 'certificate', id: certified.visit.id, certified }) as const,
    ),
    ...customers.map((customer) => ({ type: 'customer', id: customer.id, customer }) as const),
    ...orders
      .filter(({ id }) => !billOrderIds.has(id))
      .map((order) => ({ type: 'order', id: order.id, order }) as const),
  ];
}

/** An exact match is found at any date. */
function hasExactMatch(
  { certifiedVisits, customers, orders }: SearchMatches,
  text: string,
): boolean {
  return (
    certifiedVisits.length + customers.length > 0 ||
    orders[0]?.receiptNumber.toUpperCase() === text.toUpperCase()
  );
}

export function TeamScreen({ navigation }: TabScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { formatDateTime } = useFormatter();
  const styles = useStyles();
  const team = useTeam();
  const clock = useTeamClock();
  const unsentOrderIds = useUnsentOrderIds();
  const [searchInput, setSearchInput] = useState('');
  const text = getActiveSearch(searchInput);
  const isSearching = text !== '';
  // All dates are costly to search, so the choice holds for one text only.
  const [allDatesText, setAllDatesText] = useState<string>();
  const scope = allDatesText === text ? 'all' : 'recent';
  const search = useTeamSearch(text, scope);
  const matches = search.data;
  const isFreeText = matches && !hasExactMatch(matches, text);

  const couriers = team.data && sortCouriersByUrgency(filterCouriersByName(team.data, text), clock);
  const courierRows = useStableRows(couriers, ({ id }) => id, text).rows;
  const rows: TeamRow[] = [
    ...courierRows
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ item }) => ({ type: 'courier', id: item.id, courier: item }) as const),
    ...(isFreeText && scope === 'recent' ? [{ type: 'scope', id: scope } as const] : []),
    ...(matches ? listMatchRows(matches) : []),
  ];

  function renderRow(row: TeamRow): ReactElement {
    switch (row.type) {
      case 'courier': {
        const params = { courierId: row.id, name: row.courier.name };
        return (
          <View style={styles.section}>
            <CourierCard
              courier={row.courier}
              clock={clock}
              onPress={() => navigation.navigate('CourierOrders', params)}
            />
          </View>
        );
      }
      case 'certificate': {
        const { reference, snapshot, visit } = row.certified;
        return (
          <LinkCard
            icon="ribbon-outline"
            title={t('certificate.match', { reference })}
            subtitle={`${snapshot.receiptNumber} · ${snapshot.customerName}`}
            caption={[
              t(`common:visitKind.${visit.kind}`),
              formatDateTime(getVisitTime(visit)),
              t(`common:visitResult.${getVisitResult(visit)}`),
            ].join(' · ')}
            onPress={() => navigation.navigate('ReviewDetail', { visitId: visit.id })}
          />
        );
      }
      case 'customer':
        return <CustomerBillList customer={row.customer} />;
      case 'scope':
        return (
          <View style={styles.section}>
            <ScopeNotice
              isSearch
              isTruncated={matches?.isTruncated}
              onShowAll={() => setAllDatesText(text)}
            />
          </View>
        );
      case 'order':
        return (
          <OrderRow
            order={row.order}
            isUnsent={unsentOrderIds.has(row.id)}
            courierName={
              matches?.courierNames[row.order.courierId] ??
              team.data?.find(({ id }) => id === row.order.courierId)?.name
            }
            onPress={(orderId) => navigation.navigate('OrderDetail', { orderId })}
          />
        );
    }
  }

  function renderFooter(): ReactElement | null {
    if (!isSearching) {
      if (!team.data) return <QueryFallback result={team} errorTitle={t('loadFailed')} />;
      if (rows.length > 0) return null;
      return (
        <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
      );
    }
    if (!matches) return <QueryFallback result={search} errorTitle={t('orders.loadFailed')} />;
    if (rows.some(({ type }) => type !== 'scope')) return <NextPageFallback result={search} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message', { search: text })}
      />
    );
  }

  return (
    <TabScreenLayout
      title={t('common:tabs.team')}
      subtitle={
        team.data ? t('courierCount', { count: team.data.length }) : t('common:dates.today')
      }
      scrollable={false}
      headerActions={<SendAlertButton variant="round" />}
    >
      <CardList
        testID="team-list"
        data={rows}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={matches && search.requestNextPage}
        ListHeaderComponent={
          <View style={styles.section}>
            <SearchBox
              value={searchInput}
              onChangeText={setSearchInput}
              placeholder={t('searchPlaceholder')}
            />
            <ConnectionStatus result={team} />
          </View>
        }
        ListFooterComponent={renderFooter()}
      />
    </TabScreenLayout>
  );
}

const useStyles = createThemedStyles(() => ({ section: { gap: 10, paddingBottom: 10 } }));
