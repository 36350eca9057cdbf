import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastDefinedValue } from '../hooks/useLastDefinedValue';
import type { OrderSnapshot } from '../services/capture/draft';
import { useCapture } from '../store/captureHooks';
import { displayToast } from '../store/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

export interface MistakeSubject {
  visitId: string;
  order: OrderSnapshot;
}

interface MistakeDialogProps {
  /** The dialog is visible while this is set. */
  subject: MistakeSubject | undefined;
  onClose: () => void;
}

export function MistakeDialog({ subject, onClose }: MistakeDialogProps): ReactElement | null {
  const { t } = useTranslation('delivery');
  const capture = useCapture();
  const lastSubject = useLastDefinedValue(subject);
  const report = useMutation({
    mutationFn: (visitId: string) => capture.reportMistake(visitId),
    onSuccess(result) {
      displayToast({
        tone: 'info',
        title: t(`mistake.${result}`),
        message: t(`mistake.${result}Advice`),
      });
      onClose();
    },
  });
  if (!lastSubject) return null;
  const { visitId, order } = lastSubject;
  return (
    <ConfirmDialog
      visible={subject !== undefined}
      destructive
      icon="flag-outline"
      title={t('mistake.title')}
      message={t('mistake.message')}
      confirmLabel={t('mistake.confirm')}
      loading={report.isPending}
      onConfirm={() => report.mutate(visitId)}
      onCancel={() => {
        report.reset();
        onClose();
      }}
    >
      <Notice
        tone="neutral"
        icon="receipt-outline"
        title={t('receipt', { receiptNumber: order.receiptNumber })}
        message={order.customer.address}
      />
      {report.isError && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('mistake.failed')} />
      )}
    </ConfirmDialog>
  );
}
