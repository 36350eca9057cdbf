import type { ScanMethod } from '@constancia/domain';
import { runBestEffort } from '../../../services/tasks/failureLog';
import { useSettings } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

export function useScannerMode(): [ScanMethod, (scannerMode: ScanMethod) => void] {
  const session = useUserSession();
  return [
    useSettings((settings) => settings.scannerMode),
    // The mode applies at once, whether or not it can be stored.
    (scannerMode) =>
      void runBestEffort('updateSettings', session.settings.updateSettings({ scannerMode })),
  ];
}
