import type { IncidentReason } from '@constancia/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SharedStackParamList } from './sharedRoutes';

export type CourierTabParamList = {
  Orders: undefined;
  History: undefined;
  Productivity: undefined;
  Settings: undefined;
};

export type CourierStackParamList = SharedStackParamList & {
  CourierTabs: NavigatorScreenParams<CourierTabParamList> | undefined;
  /** `orderId` accepts that order's code only. `draftId` adds receipts to an open Proof. */
  Scan: { orderId?: string; draftId?: string; stopOrderIds?: readonly string[] } | undefined;
  /** `returnsToScan` resumes continuous scanning afterwards, instead of showing Orders. */
  Proof: { orderId: string; returnsToScan?: boolean };
  Incident: { orderId: string; reason?: IncidentReason; note?: string };
  VisitDetail: { visitId: string };
  ScannerTest: undefined;
};
