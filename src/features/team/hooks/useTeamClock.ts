import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { TeamClock } from '../../../services/supervision/teamMembers';
import { useProfile } from '../../../store/sessionHooks';

const CLOCK_INTERVAL_MS = 30_000;

export function useTeamClock(): TeamClock {
  return { nowMs: useCurrentTime(CLOCK_INTERVAL_MS), timeZone: useProfile().businessTimeZone };
}
