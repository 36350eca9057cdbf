import { isAnalyst, type Order } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupervisorWrite } from '../../hooks/useSupervisorWrite';
import { useProfile } from '../../store/sessionHooks';
import { useUserSession } from '../../store/UserSessionProvider';
import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';

/** Says that the order's address has a verified position, which an analyst can undo. */
export function VerifiedPositionNotice({
  order,
  message,
}: {
  order: Order;
  message: string;
}): ReactElement {
  const { t } = useTranslation('review');
  const { supervision } = useUserSession();
  const submitWrite = useSupervisorWrite();
  const canUndo = isAnalyst(useProfile());
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function resetPosition(): void {
    setIsDialogOpen(false);
    void submitWrite({
      enqueue: () => supervision.resetPosition(order),
      sentTitle: t('position.undone'),
      subject: order.customer.address,
      isSensitive: true,
    });
  }

  return (
    <>
      <Notice
        tone="success"
        icon="locate"
        title={t('position.verified')}
        message={message}
        action={
          canUndo ? { label: t('position.undo'), onPress: () => setIsDialogOpen(true) } : undefined
        }
      />
      <ConfirmDialog
        visible={isDialogOpen}
        icon="arrow-undo-outline"
        title={t('position.undoTitle')}
        message={t('position.undoMessage')}
        confirmLabel={t('position.undo')}
        onConfirm={resetPosition}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
