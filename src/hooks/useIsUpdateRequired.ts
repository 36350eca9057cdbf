import { isBelowMinimumVersion } from '@constancia/domain';
import { usePlatform } from '../store/PlatformContext';
import { useProfile } from '../store/sessionHooks';

export function useIsUpdateRequired(): boolean {
  const { appVersion } = usePlatform();
  const { minAppVersion } = useProfile();
  return minAppVersion !== null && isBelowMinimumVersion(appVersion, minAppVersion);
}
