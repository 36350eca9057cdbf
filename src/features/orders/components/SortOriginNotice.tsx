import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { usePlatform } from '../../../store/PlatformContext';
import type { SortOrigin } from '../hooks/useSortOrigin';

/** Explains why a list sorted by distance is still in route order. */
export function SortOriginNotice({ failedAccess, refreshOrigin }: SortOrigin): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { externalLinks } = usePlatform();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  if (!failedAccess) {
    return <Notice tone="info" icon="locate-outline" message={t('nearest.locating')} />;
  }

  function openSettings(): Promise<void> {
    setHasOpenedSettings(true);
    return failedAccess === 'services_disabled'
      ? externalLinks.openLocationSettings()
      : externalLinks.openAppSettings();
  }

  return (
    <Notice
      icon="locate-outline"
      message={t('nearest.unavailable')}
      action={
        failedAccess === 'granted' || hasOpenedSettings
          ? { label: t('common:actions.retry'), onPress: refreshOrigin }
          : { label: t('common:actions.openSettings'), onPress: openSettings }
      }
    />
  );
}
