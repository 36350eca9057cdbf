import { ACCOUNT_ROUTES } from './account-routes';
import { INTEGRATION_ROUTES } from './integration-routes';
import { ORDER_ROUTES } from './order-routes';
import { SUPERVISION_ROUTES } from './supervision-routes';
import { VISIT_ROUTES } from './visit-routes';
import type { RouteEntry } from './route-access';
import type { RouteRequest, Scenario } from './route-scenario';

/** One entry for each route of the OpenAPI document. */
export const ROUTE_TABLE: Record<string, RouteEntry> = {
  ...ACCOUNT_ROUTES,
  ...ORDER_ROUTES,
  ...VISIT_ROUTES,
  ...SUPERVISION_ROUTES,
  ...INTEGRATION_ROUTES,
};

export const ROUTES = Object.keys(ROUTE_TABLE);

export async function buildValidRequest(route: string, scenario: Scenario): Promise<RouteRequest> {
  return ROUTE_TABLE[route].buildRequest?.(scenario) ?? {};
}

export function getAllowedToken(route: string, scenario: Scenario) {
  const { access } = ROUTE_TABLE[route];
  return scenario.tokens[Object.keys(access).find((kind) => access[kind] === 'allowed')];
}
