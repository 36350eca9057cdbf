import type {
  DateRange,
  HeatMapQuery,
  OrderListQuery,
  OrderStatus,
  ReviewFilter,
  ReviewListQuery,
} from '@constancia/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CycleScope } from '../services/api/supervisionApi';
import type { ReviewGroupIdentity } from '../services/supervision/reviewCandidates';
import type { SharedStackParamList } from './sharedRoutes';

export interface CycleSelection {
  scope: CycleScope;
  /** The names of the filters of `scope`, in the order in which the user chose them. */
  filterNames: string[];
}

export type SupervisorTabParamList = {
  Dashboard: undefined;
  Team: undefined;
  Review: (ReviewFilter & Partial<Pick<ReviewListQuery, 'state'>>) | undefined;
  Settings: undefined;
};

export type SupervisorStackParamList = SharedStackParamList & {
  SupervisorTabs: NavigatorScreenParams<SupervisorTabParamList> | undefined;
  CourierOrders: { courierId: string; name: string };
  /** The orders behind a Dashboard figure. The user can change every filter except `query`. */
  TeamOrders: {
    title: string;
    query?: Partial<OrderListQuery>;
    zoneId?: string;
    statuses?: OrderStatus[];
    dateRange?: DateRange;
  };
  MoveOrders: { courierId: string; name: string };
  CustomerBills: { customerId: string };
  CycleDetail: CycleSelection;
  CycleOrders: CycleSelection;
  OutOfZoneDeliveries: HeatMapQuery;
  /** `filter` is that of the list from which the group was opened. */
  ReviewGroup: { group: ReviewGroupIdentity; filter: ReviewFilter };
  ReviewDetail: { visitId: string };
  SendAlert: { courierId?: string; zoneId?: string } | undefined;
};
