import { getPresetRange } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { AlertDraftNotice } from '../components/AlertDraftNotice';
import { CyclesView } from '../components/CyclesView';
import { HeatMapView } from '../components/HeatMapView';
import { LiveSubtitle } from '../components/LiveSubtitle';
import { ProgressView } from '../components/ProgressView';
import { ScopeChips, type Period } from '../components/ScopeChips';
import type { DashboardFilter, DashboardScope } from '../hooks/useDashboardQueries';

const VIEW_NAMES = ['progress', 'heatMap', 'cycles'] as const;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { today } = useFormatter();
  const session = useUserSession();
  const { zones } = useProfile();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('progress');
  const [period, setPeriod] = useState<Period>('today');
  const [filter, setFilter] = useState<DashboardFilter>({});
  const zonesKey = String(zones.map(({ id, contractorId }) => [id, contractorId]));
  const [filterZonesKey, setFilterZonesKey] = useState(zonesKey);
  // The filter can name a zone, a contractor or a courier that the user no longer supervises.
  if (filterZonesKey !== zonesKey) {
    setFilterZonesKey(zonesKey);
    setFilter({});
  }
  const scope: DashboardScope = {
    ...filter,
    dateRange: typeof period === 'string' ? getPresetRange(period, today) : period,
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
    <TabScreenLayout
      title={t('common:tabs.dashboard')}
      subtitle={<LiveSubtitle scope={viewName === 'cycles' ? undefined : scope} />}
    >
      <AlertDraftNotice />
      <SegmentedControl
        accessibilityLabel={t('view.label')}
        options={VIEW_NAMES.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      {viewName !== 'cycles' && (
        <ScopeChips
          scope={scope}
          onFilterChange={(changes) => setFilter({ ...filter, ...changes })}
          onPeriodChange={setPeriod}
        />
      )}
      {viewName === 'progress' && <ProgressView scope={scope} />}
      {viewName === 'heatMap' && (
        <HeatMapView key={JSON.stringify([scope, zonesKey])} scope={scope} />
      )}
      {viewName === 'cycles' && <CyclesView />}
    </TabScreenLayout>
  );
}
