import { useErrorToast } from '../../../hooks/useErrorToast';
import type { Settings } from '../../../services/settings/settingsSchema';
import { useUserSession } from '../../../store/UserSessionProvider';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const session = useUserSession();
  const showErrorToast = useErrorToast();
  return (changes) => void session.settings.updateSettings(changes).catch(showErrorToast);
}
