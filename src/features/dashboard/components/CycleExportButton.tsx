import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { useSensitiveOperationGuard } from '../../../hooks/useSensitiveOperationGuard';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { CycleSelection } from '../../../types/supervisorRoutes';

/** Shares the CSV with one row for each order of `scope`. */
export function CycleExportButton({
  scope,
  variant,
}: {
  scope: CycleSelection['scope'];
  variant: 'primary' | 'text';
}): ReactElement {
  const { t } = useTranslation('cycles');
  const { supervision } = useUserSession();
  const confirmIdentity = useSensitiveOperationGuard();
  const { shareFile, isSharing } = useFileSharing(
    async () => ({
      content: await supervision.downloadCycleCsv(scope),
      fileName: `${[t('export.fileName'), ...Object.values(scope).flat()].join('-')}.csv`,
      mimeType: 'text/csv',
      dialogTitle: t('export.action'),
    }),
    t('export.failed'),
  );

  async function exportOrders(): Promise<void> {
    if (await confirmIdentity()) shareFile();
  }

  return (
    <Button
      variant={variant}
      icon="share-outline"
      label={t(variant === 'text' ? 'export.shortAction' : 'export.action')}
      accessibilityLabel={t('export.action')}
      loading={isSharing}
      onPress={() => void exportOrders()}
    />
  );
}
