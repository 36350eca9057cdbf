import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { useFormatter } from '../../../i18n/useFormatter';
import { isAccurateFix } from '../../../services/capture/location/locationFix';
import { useLocationState } from '../../../store/captureHooks';

export function GpsBadge(): ReactElement {
  const { t } = useTranslation('delivery');
  const { formatDistance } = useFormatter();
  const accuracyM = useLocationState(({ latestFix }) => latestFix?.accuracyM ?? null);
  if (accuracyM === null) return <Badge icon="locate-outline" label={t('location.searching')} />;
  return (
    <Badge
      icon="locate-outline"
      tone={isAccurateFix({ accuracyM }) ? 'success' : 'warning'}
      label={t(isAccurateFix({ accuracyM }) ? 'location.gps' : 'location.weakGps', {
        distance: formatDistance(accuracyM),
      })}
    />
  );
}
