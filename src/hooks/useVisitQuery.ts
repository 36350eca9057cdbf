import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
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
  const latestRevision = useVisitsRevision();
  const [revision, setRevision] = useState(latestRevision);
  const result = useQuery({
    queryKey: ['local', ...queryKey, revision],
    queryFn: () => readResult(history),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  // Lets each read finish, since a download can store pages faster than they are read.
  if (revision !== latestRevision && !result.isFetching) setRevision(latestRevision);
  return result;
}
