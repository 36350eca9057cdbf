import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSensitiveOperationGuard } from '../../../hooks/useSensitiveOperationGuard';
import { useLanguage } from '../../../i18n/i18n';
import { type ExportPlan } from '../../../services/visits/historyExport';
import type { HistoryFilter } from '../../../services/visits/historyQueries';
import { usePlatform } from '../../../store/PlatformContext';
import { displayToast } from '../../../store/toast';
import { useUserSession } from '../../../store/UserSessionProvider';

interface HistoryExport {
  isExporting: boolean;
  /** Set while the user decides whether an incomplete file will do. */
  partialPlan: ExportPlan | null;
  startExport: (filter: HistoryFilter) => void;
  confirmPartialExport: (plan: ExportPlan) => void;
  cancelPartialExport: () => void;
}

export function useHistoryExport(): HistoryExport {
  const { t } = useTranslation('history');
  const language = useLanguage();
  const session = useUserSession();
  const { fileSharing } = usePlatform();
  const confirmIdentity = useSensitiveOperationGuard();
  const [partialPlan, setPartialPlan] = useState<ExportPlan | null>(null);
  const showFailure = (): void => displayToast({ tone: 'danger', title: t('export.failed') });

  // No success message follows, because a cancelled share sheet resolves too.
  async function shareExport({ filter }: ExportPlan): Promise<void> {
    if (!(await confirmIdentity())) return;
    const file = await session.history.createExport(filter, language);
    await fileSharing.shareFile({ ...file, mimeType: 'text/csv', dialogTitle: t('export.action') });
  }

  const start = useMutation({
    async mutationFn(filter: HistoryFilter) {
      const plan = await session.history.planExport(filter);
      if (plan.hasMissingDays || plan.rowCount < plan.matchCount) setPartialPlan(plan);
      else await shareExport(plan);
    },
    onError: showFailure,
  });
  // The dialog closes last: iOS would dismiss the share sheet together with the modal under it.
  const confirmation = useMutation({
    mutationFn: shareExport,
    onError: showFailure,
    onSettled: () => setPartialPlan(null),
  });

  return {
    isExporting: start.isPending || confirmation.isPending,
    partialPlan,
    startExport: start.mutate,
    confirmPartialExport: confirmation.mutate,
    cancelPartialExport: () => setPartialPlan(null),
  };
}
