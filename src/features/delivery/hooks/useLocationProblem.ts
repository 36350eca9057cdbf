import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../components/Button';
import { useLocationState } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';

interface LocationProblem {
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Returns why no position can be read, or null. */
export function useLocationProblem(): LocationProblem | null {
  const { t } = useTranslation(['delivery', 'common']);
  const { externalLinks } = usePlatform();
  const access = useLocationState((state) => state.access);
  if (access === null || access === 'granted') return null;
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () =>
      void (access === 'services_disabled'
        ? externalLinks.openLocationSettings()
        : externalLinks.openAppSettings()),
  };
  return {
    title: t(`location.${access}`),
    message: t(`location.${access}Advice`),
    action: access === 'play_services_missing' ? undefined : settingsAction,
  };
}
