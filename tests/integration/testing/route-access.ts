import { generateTestId } from '../../../server/src/testing/fixtures';
import type { RouteRequest, Scenario } from './route-scenario';

export type CallerKind = keyof Scenario['tokens'];
/** `filtered` succeeds, and neither shows nor changes the scenario's records. */
type Outcome = 'allowed' | 'filtered' | 401 | 403 | 404 | 422;
type RestrictedKind =
  | 'uploadToken'
  | 'otherUploadToken'
  | 'contractorSupervisor'
  | 'readOnlySupervisor'
  | 'readOnlyApiKey';
/** `resolveAccess` supplies the outcome of each `RestrictedKind` that is omitted. */
type Access = Record<Exclude<CallerKind, RestrictedKind>, Outcome> &
  Partial<Record<RestrictedKind, Outcome>>;

export interface RouteEntry {
  access: Access;
  /** A valid request about the scenario's records. */
  buildRequest?(scenario: Scenario): RouteRequest | Promise<RouteRequest>;
  /** Text that only an `allowed` caller's response contains. */
  getPrivateText?(scenario: Scenario): string;
  /** For a method other than GET that records no action of a user. */
  isUnaudited?: boolean;
}

/** By default an upload token is refused, and so is a read-only caller's write. */
export function resolveAccess(route: string, access: Access): Required<Access> {
  const isPublic = access.none === 'allowed';
  const isRead = isPublic || route.startsWith('GET');
  return {
    ...access,
    uploadToken: access.uploadToken ?? (isPublic ? 'allowed' : 403),
    otherUploadToken: access.uploadToken || isPublic ? access.otherCourier : 403,
    contractorSupervisor: access.contractorSupervisor ?? access.supervisor,
    readOnlySupervisor: access.readOnlySupervisor ?? (isRead ? access.supervisor : 403),
    readOnlyApiKey: access.readOnlyApiKey ?? (isRead ? access.apiKey : 403),
  };
}

export const ALLOW_ALL: Access = {
  none: 'allowed',
  otherCourier: 'allowed',
  otherSupervisor: 'allowed',
  courier: 'allowed',
  supervisor: 'allowed',
  apiKey: 'allowed',
};
export const DENY_ALL: Access = {
  none: 401,
  otherCourier: 403,
  otherSupervisor: 403,
  courier: 403,
  supervisor: 403,
  apiKey: 403,
};
export const API_KEY: Access = { ...DENY_ALL, apiKey: 'allowed' };
export const ANY_USER: Access = { ...ALLOW_ALL, none: 401, apiKey: 403 };
export const OUT_OF_SCOPE_FILTERED = {
  otherCourier: 'filtered',
  otherSupervisor: 'filtered',
} as const;
export const OWN_ACCOUNT: Access = {
  ...ANY_USER,
  ...OUT_OF_SCOPE_FILTERED,
  supervisor: 'filtered',
};
export const ORDER_READERS: Access = {
  ...ALLOW_ALL,
  none: 401,
  otherCourier: 404,
  otherSupervisor: 404,
};
export const COURIER_LIST: Access = { ...DENY_ALL, courier: 'allowed', otherCourier: 'filtered' };
export const ANY_COURIER: Access = { ...DENY_ALL, courier: 'allowed', otherCourier: 'allowed' };
export const COURIER_WRITE: Access = {
  ...DENY_ALL,
  courier: 'allowed',
  otherCourier: 404,
  uploadToken: 'allowed',
};
export const SUPERVISOR_WRITE: Access = {
  ...DENY_ALL,
  supervisor: 'allowed',
  otherSupervisor: 404,
};
export const SUPERVISOR_READ: Access = { ...SUPERVISOR_WRITE, apiKey: 'allowed' };
export const SUPERVISOR_LIST: Access = { ...SUPERVISOR_READ, otherSupervisor: 'filtered' };

export const buildZoneQuery = ({ zone }: Scenario) => ({ query: { zone: zone.id } });
export const buildDeliveryPath = ({ delivery }: Scenario) => ({ path: { id: delivery.id } });
export const buildWrite = (fields: object) => ({ id: generateTestId('w'), ...fields });
export const buildBatch = (fields: object) => ({ body: { items: [buildWrite(fields)] } });
export const getOrderId = ({ order }: Scenario) => order.id;
export const getCourierId = ({ courier }: Scenario) => courier.id;
export const getScannedValue = ({ delivery }: Scenario) => delivery.scannedValue;
