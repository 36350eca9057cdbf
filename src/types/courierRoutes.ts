import type { IncidentReason } from '@constancia/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ProofReference } from '../services/capture/draft';
import type { SharedStackParamList } from './sharedRoutes';

export type CourierTabParamList = {
  Orders: undefined;
  History: undefined;
  Productivity: undefined;
  Settings: undefined;
};

export interface ScanParams {
  /** Accepts this order's code only. */
  orderId?: string;
  /** Adds receipts to this proof. */
  draftId?: string;
  /** Collects the receipts of one stop into one proof. */
  stopOrderIds?: readonly string[];
}

export type CourierStackParamList = SharedStackParamList & {
  CourierTabs: NavigatorScreenParams<CourierTabParamList> | undefined;
  Scan: ScanParams | undefined;
  ScanRun: undefined;
  Proof: ProofReference;
  Incident: { orderId: string; reason?: IncidentReason; note?: string };
  VisitDetail: { visitId: string };
  ScannerTest: undefined;
};
