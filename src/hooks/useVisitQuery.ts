import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { HistoryService } from '../services/visits/historyService';
import { useVisitsRevision } from '../store/sessionHooks';
import { useUserSession } from '../store/UserSessionProvider';

/**
 * Reads the phone's visits, and again whenever they or `queryKey` change while the screen is
 * focused. The previous result stays on screen meanwhile.
 */
export function useVisitQuery<Result>(
  queryKey: readonly unknown[],
  readResult: (history: HistoryService) => Promise<Result>,
): UseQueryResult<Result> {
  const { history } = useUserSession();
  return useQuery({
    queryKey: ['local', ...queryKey, useVisitsRevision()],
    queryFn: () => readResult(history),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
