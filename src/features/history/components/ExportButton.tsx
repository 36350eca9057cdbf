import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ExportPlan } from '../../../services/visits/historyExport';
import type { HistoryFilter } from '../../../services/visits/historyQueries';
import { useHistoryExport } from '../hooks/useHistoryExport';

export function ExportButton({
  filter,
  disabled,
  hasIcon,
}: {
  filter: HistoryFilter;
  disabled: boolean;
  hasIcon: boolean;
}): ReactElement {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormatter();
  const { isExporting, partialPlan, startExport, confirmPartialExport, cancelPartialExport } =
    useHistoryExport();

  function describeOmissions({ matchCount, rowCount, hasMissingDays }: ExportPlan): string {
    const paragraphs = [
      rowCount < matchCount &&
        t('export.rowLimit', { total: formatNumber(matchCount), limit: formatNumber(rowCount) }),
      hasMissingDays && t('export.missingDays'),
    ];
    return paragraphs.filter(Boolean).join('\n\n');
  }

  return (
    <>
      <Button
        compact
        label={t('export.action')}
        icon={hasIcon ? 'share-outline' : undefined}
        loading={isExporting}
        disabled={disabled}
        onPress={() => startExport(filter)}
      />
      {partialPlan && (
        <ConfirmDialog
          visible
          icon="document-text-outline"
          tone="warning"
          title={t('export.partialTitle')}
          message={describeOmissions(partialPlan)}
          confirmLabel={t('export.confirm', {
            count: partialPlan.rowCount,
            total: formatNumber(partialPlan.rowCount),
          })}
          loading={isExporting}
          onConfirm={() => confirmPartialExport(partialPlan)}
          onCancel={cancelPartialExport}
        />
      )}
    </>
  );
}
