import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { POLL_INTERVAL_MS, usePolledQuery } from '../../../hooks/useLiveQuery';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import type { CycleSelection } from '../../../types/supervisorRoutes';
import { CycleBreakdownCard } from './CycleBreakdownCard';
import { CycleTotalsCard } from './CycleTotalsCard';

const DIMENSIONS = ['contractor', 'zone', 'courier'] as const;

/** A cycle's totals, and its breakdown by each dimension that `scope` does not filter. */
export function CycleResults({ scope, filterNames }: CycleSelection): ReactElement {
  const { t } = useTranslation('cycles');
  const navigation = useNavigation<StackScreenProps<'CycleDetail'>['navigation']>();
  const { supervision } = useUserSession();
  const result = usePolledQuery(
    {
      queryKey: ['cycle', scope],
      queryFn: ({ signal }) => supervision.getCycleReport(scope, signal),
    },
    POLL_INTERVAL_MS,
  );
  const report = result.data;
  return (
    <>
      <ConnectionStatus result={result} />
      {report ? (
        <>
          <CycleTotalsCard
            report={report}
            onResultPress={(orderResult) =>
              navigation.push('CycleOrders', {
                scope: { ...scope, result: [orderResult] },
                filterNames: [...filterNames, t(`result.${orderResult}`)],
              })
            }
          />
          {DIMENSIONS.filter((dimension) => !scope[dimension]).map((dimension) => (
            <CycleBreakdownCard
              key={dimension}
              title={t(`breakdown.${dimension}`)}
              groups={report[`${dimension}s`]}
              onGroupPress={({ id, name }) =>
                navigation.push('CycleDetail', {
                  scope: { ...scope, [dimension]: [id] },
                  filterNames: [...filterNames, name],
                })
              }
            />
          ))}
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('loadFailed')} />
      )}
    </>
  );
}
