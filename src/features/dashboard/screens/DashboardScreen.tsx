import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '../../../components/DateRangeSheet';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { HeatMapView } from '../components/HeatMapView';
import { LiveSubtitle } from '../components/LiveSubtitle';
import { ProgressView } from '../components/ProgressView';
import { ScopeChips, type Period } from '../components/ScopeChips';

const VIEW_NAMES = ['progress', 'heatMap'] as const;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { today } = useFormatter();
  const session = useUserSession();
  const { zones } = useProfile();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('progress');
  const [period, setPeriod] = useState<Period>('today');
  const [selectedZoneId, setSelectedZoneId] = useState<string>();
  const scope = {
    dateRange: typeof period === 'string' ? getPresetRange(period, today) : period,
    zoneId: zones.find(({ id }) => id === selectedZoneId)?.id,
  };

  if (zones.length === 0) {
    return (
      <TabScreenLayout title={t('common:tabs.dashboard')}>
        <EmptyState
          icon="map-outline"
          title={t('noZones.title')}
          message={t('noZones.message')}
          action={{ label: t('noZones.checkAgain'), onPress: () => void session.sync.syncNow() }}
        />
      </TabScreenLayout>
    );
  }
  return (
    <TabScreenLayout title={t('common:tabs.dashboard')} subtitle={<LiveSubtitle scope={scope} />}>
      <SegmentedControl
        accessibilityLabel={t('view.label')}
        options={VIEW_NAMES.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      <ScopeChips scope={scope} onZoneChange={setSelectedZoneId} onPeriodChange={setPeriod} />
      {viewName === 'progress' ? (
        <ProgressView scope={scope} />
      ) : (
        <HeatMapView key={JSON.stringify(scope)} scope={scope} />
      )}
    </TabScreenLayout>
  );
}
