import { useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '../../../types/navigation';
import { buildFilterQuery, type DashboardFilter } from './useDashboardQueries';

/** Returns a function that opens the orders behind a figure, under the Dashboard's `filter`. */
export function useOpenOrderList(
  filter: DashboardFilter,
): (params: RootStackParamList['TeamOrders']) => void {
  const navigation = useNavigation();
  const { contractor } = buildFilterQuery(filter);
  return (params) =>
    navigation.navigate('TeamOrders', {
      zoneId: filter.zoneId,
      ...params,
      query: { contractor, courier: filter.courier?.id, ...params.query },
    });
}
