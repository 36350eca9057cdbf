import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Queryable } from '../services/storage/localDatabase';
import { useVisitsRevision } from '../store/sessionHooks';
import { useUserSession } from '../store/UserSessionProvider';

/**
 * Reads the phone's visits, and again whenever they or `queryKey` change while the screen is
 * focused. The previous result stays on screen meanwhile.
 */
export function useVisitQuery<Result>(
  queryKey: readonly unknown[],
  readResult: (db: Queryable) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useUserSession();
  return useQuery({
    queryKey: ['local', ...queryKey, useVisitsRevision()],
    queryFn: () => database.read(readResult),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
