import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { useReport, type DashboardScope } from '../hooks/useDashboardQueries';
import { DeliveryCharts } from './DeliveryCharts';
import { IncidentReasonsCard } from './IncidentReasonsCard';
import { MetricGrid } from './MetricGrid';
import { OnTimeCard } from './OnTimeCard';
import { ZoneProgressCard } from './ZoneProgressCard';

export function ProgressView({ scope }: { scope: DashboardScope }): ReactElement {
  const { t } = useTranslation('dashboard');
  const result = useReport(scope);
  const report = result.data;
  return (
    <>
      <ConnectionStatus result={result} />
      {report ? (
        <>
          <MetricGrid report={report} scope={scope} />
          <ZoneProgressCard report={report} scope={scope} />
          <DeliveryCharts report={report} scope={scope} />
          <OnTimeCard report={report} />
          <IncidentReasonsCard report={report} />
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('loadFailed')} />
      )}
    </>
  );
}
