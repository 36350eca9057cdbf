import type { DateRange, OrderStatus, ReviewListQuery } from '@constancia/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SharedStackParamList } from './sharedRoutes';

export type SupervisorTabParamList = {
  Dashboard: undefined;
  Team: undefined;
  Review: Partial<Omit<ReviewListQuery, 'cursor' | 'limit'>> | undefined;
  Settings: undefined;
};

export type SupervisorStackParamList = SharedStackParamList & {
  SupervisorTabs: NavigatorScreenParams<SupervisorTabParamList> | undefined;
  TeamOrders: {
    title: string;
    courierId?: string;
    zoneId?: string;
    statuses?: OrderStatus[];
    dateRange?: DateRange;
    overdue?: boolean;
  };
  ReviewDetail: { visitId: string };
  SendAlert: { courierId?: string; zoneId?: string } | undefined;
};
