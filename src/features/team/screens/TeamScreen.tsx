import type { Order, TeamMember } from '@constancia/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { OrderRow } from '../../../components/orders/OrderRow';
import { SearchBox } from '../../../components/SearchBox';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTeam } from '../../../hooks/useTeam';
import { useSyncStatus } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { CourierCard } from '../components/CourierCard';
import { useTeamOrders } from '../hooks/useOrderQueries';
import { searchCouriers } from '../../../services/supervision/teamMembers';

type TeamRow = TeamMember | Order;

const isOrderRow = (row: TeamRow): row is Order => 'receiptNumber' in row;
const getRowType = (row: TeamRow): string => (isOrderRow(row) ? 'order' : 'courier');
const getRowKey = (row: TeamRow): string => `${getRowType(row)}:${row.id}`;

export function TeamScreen({ navigation }: TabScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const styles = useStyles();
  const team = useTeam();
  const unsentOrderIds = useSyncStatus((status) => status.unsentOrderIds);
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const isSearching = search !== '';
  const orderSearch = useTeamOrders({ search }, isSearching);
  const orders = isSearching ? orderSearch.data?.orders : [];
  const rows = [...searchCouriers(team.data ?? [], search), ...(orders ?? [])];

  const openCourier = useCallback(
    ({ id, name }: TeamMember) => navigation.navigate('TeamOrders', { title: name, courierId: id }),
    [navigation],
  );
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function renderRow({ item }: { item: TeamRow }): ReactElement {
    return isOrderRow(item) ? (
      <OrderRow order={item} isUnsent={unsentOrderIds.has(item.id)} onPress={openOrder} />
    ) : (
      <View style={styles.section}>
        <CourierCard courier={item} onPress={openCourier} />
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!isSearching && !team.data)
      return <QueryFallback result={team} errorTitle={t('loadFailed')} />;
    if (!orders) return <QueryFallback result={orderSearch} errorTitle={t('orders.loadFailed')} />;
    if (rows.length > 0) return isSearching ? <NextPageFallback result={orderSearch} /> : null;
    return isSearching ? (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message', { search })}
      />
    ) : (
      <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }

  return (
    <TabScreenLayout
      title={t('common:tabs.team')}
      subtitle={
        team.data ? t('courierCount', { count: team.data.length }) : t('common:dates.today')
      }
      scrollable={false}
      headerActions={
        <IconButton
          icon="megaphone-outline"
          variant="round"
          accessibilityLabel={t('alert.title')}
          onPress={() => navigation.navigate('SendAlert')}
        />
      }
    >
      <CardList
        testID="team-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        onEndReached={isSearching ? orderSearch.requestNextPage : undefined}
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
