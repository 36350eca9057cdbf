import type { DateRange, IncidentReason, OrderStatus, ReviewListQuery } from '@constancia/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CourierTabParamList = {
  Orders: undefined;
  History: undefined;
  Productivity: undefined;
  Settings: undefined;
};

export type SupervisorTabParamList = {
  Dashboard: undefined;
  Team: undefined;
  Review: Partial<Omit<ReviewListQuery, 'cursor' | 'limit'>> | undefined;
  Settings: undefined;
};

export type SharedStackParamList = {
  OrderDetail: { orderId: string };
  Notifications: undefined;
  SyncQueue: undefined;
  PhotoViewer: { paths: string[]; initialIndex: number };
};

export type CourierStackParamList = SharedStackParamList & {
  CourierTabs: NavigatorScreenParams<CourierTabParamList> | undefined;
  /** `orderId` accepts that order's code only. `draftId` adds receipts to an open Proof. */
  Scan: { orderId?: string; draftId?: string } | undefined;
  /** `returnsToScan` resumes continuous scanning afterwards, instead of showing Orders. */
  Proof: { orderId: string; returnsToScan?: boolean };
  Incident: { orderId: string; reason?: IncidentReason; note?: string };
  VisitDetail: { visitId: string };
  ScannerTest: undefined;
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

export type RootStackParamList = CourierStackParamList & SupervisorStackParamList;

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabParamList = CourierTabParamList & SupervisorTabParamList;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

// Types `useNavigation()` everywhere. React Navigation requires this form of declaration.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
