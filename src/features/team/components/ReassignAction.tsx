import type { Order, TeamMember } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useUserSession } from '../../../store/UserSessionProvider';
import { ReassignSheet } from './ReassignSheet';

export function ReassignAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('team');
  const session = useUserSession();
  const submitWrite = useSupervisorWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [candidate, setCandidate] = useState<TeamMember | null>(null);

  function confirmReassignment({ id, name }: TeamMember): void {
    setCandidate(null);
    void submitWrite({
      enqueue: () => session.reassignOrder(order, id),
      successTitle: t('reassign.done', { name }),
      isSensitive: true,
    });
  }

  return (
    <>
      <Button
        icon="swap-horizontal"
        label={t('reassign.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ReassignSheet
        visible={isSheetOpen}
        order={order}
        onSelect={setCandidate}
        onClose={() => setIsSheetOpen(false)}
      />
      {candidate && (
        <ConfirmDialog
          visible
          icon="swap-horizontal"
          title={t('reassign.confirmTitle', { name: candidate.name })}
          message={t('reassign.confirmMessage', { receiptNumber: order.receiptNumber })}
          confirmLabel={t('reassign.action')}
          onConfirm={() => confirmReassignment(candidate)}
          onCancel={() => setCandidate(null)}
        />
      )}
    </>
  );
}
