import type { TeamMember } from '@constancia/domain';
import { useUserSession } from '../store/UserSessionProvider';
import { useLiveQuery, type LiveResult } from './useLiveQuery';

export function useTeam(): LiveResult<TeamMember[]> {
  const { supervision } = useUserSession();
  return useLiveQuery({
    queryKey: ['team'],
    queryFn: async ({ signal }) => (await supervision.listTeam(signal)).items,
  });
}
