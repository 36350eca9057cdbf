import { customerBillsQuerySchema, parseCertificateReference } from '@constancia/domain';
import type { CertifiedVisit, CustomerBills, OrderListScope } from '@constancia/domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLiveQuery, type PagedLiveResult } from '../../../hooks/useLiveQuery';
import type { OrderList } from '../../../services/supervision/writeOverlay';
import { useUserSession } from '../../../store/UserSessionProvider';
import { SEARCH_CACHE_OPTIONS, useCustomerBills, useTeamOrders } from './useOrderQueries';

export interface SearchMatches extends OrderList {
  customers: CustomerBills[];
  certifiedVisits: CertifiedVisit[];
}

/**
 * Searches orders, accounts and certificates. `data` is undefined until all three have answered for
 * the present `text`, so that no row belongs to an earlier text and none is inserted later.
 */
export function useTeamSearch(text: string, scope: OrderListScope): PagedLiveResult<SearchMatches> {
  const { supervision } = useUserSession();
  // Empty while typing, which cancels the requests of the previous text at once.
  const search = useDebouncedValue(text) === text ? text : '';
  const orders = useTeamOrders({ search, scope }, search !== '');
  const customer = customerBillsQuerySchema.safeParse({ customer: search }).data?.customer ?? '';
  const customers = useCustomerBills(customer);
  const reference = parseCertificateReference(search) ?? '';
  const certificates = useLiveQuery({
    ...SEARCH_CACHE_OPTIONS,
    queryKey: ['certified-visits', reference],
    queryFn: ({ signal }) => supervision.findCertifiedVisits(reference, signal),
    enabled: reference !== '',
  });

  const results = [orders, ...(customer ? [customers] : []), ...(reference ? [certificates] : [])];
  const isComplete =
    search !== '' && results.every(({ data, isPlaceholder }) => data && !isPlaceholder);
  const matches = { customers: customers.data ?? [], certifiedVisits: certificates.data ?? [] };
  return {
    ...orders,
    data: isComplete ? orders.data && { ...orders.data, ...matches } : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    retry: () => results.forEach(({ retry }) => retry()),
  };
}
