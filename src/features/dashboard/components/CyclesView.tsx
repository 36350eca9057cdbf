import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useLivePages } from '../../../hooks/useLiveQuery';
import { useUserSession } from '../../../store/UserSessionProvider';
import { CycleExportButton } from './CycleExportButton';
import { CycleResults } from './CycleResults';

// No cycle has an empty id.
const NEXT_PAGE_VALUE = '';

/** The results of one billing cycle, by default the latest. */
export function CyclesView(): ReactElement {
  const { t } = useTranslation('cycles');
  const { supervision } = useUserSession();
  const result = useLivePages({
    queryKey: ['cycles'],
    fetchPage: (cursor, signal) => supervision.listCycles({ cursor }, signal),
  });
  const cycleIds = result.data?.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cycle = cycleIds.find((id) => id === selectedId) ?? cycleIds[0];

  function selectOption(value: string): void {
    if (value !== NEXT_PAGE_VALUE) return setSelectedId(value);
    setIsSheetOpen(true);
    result.requestNextPage();
  }

  if (cycle === undefined) {
    return (
      <>
        <ConnectionStatus result={result} />
        {result.data ? (
          <EmptyState icon="albums-outline" title={t('empty.title')} message={t('empty.message')} />
        ) : (
          <QueryFallback result={result} errorTitle={t('loadFailed')} />
        )}
      </>
    );
  }
  return (
    <>
      <SplitRow>
        <PillButton
          dropdown
          selected
          label={t('name', { cycle })}
          onPress={() => setIsSheetOpen(true)}
        />
        <CycleExportButton variant="text" scope={{ cycle }} />
      </SplitRow>
      <CycleResults key={cycle} scope={{ cycle }} filterNames={[]} />
      <ChoiceSheet
        visible={isSheetOpen}
        title={t('choose')}
        options={[
          ...cycleIds.map((id) => ({ value: id, label: id })),
          ...(result.hasNextPage ? [{ value: NEXT_PAGE_VALUE, label: t('older') }] : []),
        ]}
        value={cycle}
        onSelect={selectOption}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
