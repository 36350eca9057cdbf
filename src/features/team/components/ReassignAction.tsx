import type { Order, TeamMember } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CourierPicker } from '../../../components/supervision/CourierPicker';
import { Typography } from '../../../components/Typography';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useTeam } from '../../../hooks/useTeam';
import { listEligibleCouriers } from '../../../services/supervision/teamMembers';
import { useUserSession } from '../../../store/UserSessionProvider';

export function ReassignAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('team');
  const session = useUserSession();
  const submitWrite = useSupervisorWrite();
  const team = useTeam();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = team.data && listEligibleCouriers(team.data, [order]);
  const candidate = candidates?.find(({ id }) => id === selectedId);

  function closePicker(): void {
    setIsPickerOpen(false);
    setSelectedId(undefined);
  }

  function confirmReassignment({ id, name }: TeamMember): void {
    closePicker();
    void submitWrite({
      enqueue: () => session.supervision.reassignOrder(order, id),
      sentTitle: t('reassign.done', { name }),
      subject: order.receiptNumber,
      isSensitive: true,
    });
  }

  return (
    <>
      <Button
        icon="swap-horizontal"
        label={t('reassign.action')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CourierPicker
          title={t('reassign.title')}
          couriers={{ ...team, data: candidates }}
          optionRole="radio"
          selectedIds={candidate ? [candidate.id] : []}
          maxOpenCount={candidates?.at(-1)?.openCount}
          emptyText={{
            title: t('reassign.noCandidatesTitle', { zone: order.zoneName }),
            message: t('reassign.noCandidatesMessage'),
          }}
          footer={
            candidate && (
              <>
                <Typography variant="footnote" color="secondary" align="center">
                  {t('reassign.confirmMessage', { receiptNumber: order.receiptNumber })}
                </Typography>
                <Button
                  label={t('reassign.confirm', { name: candidate.name })}
                  onPress={() => confirmReassignment(candidate)}
                />
              </>
            )
          }
          onSelect={({ id }) => setSelectedId(id)}
          onClose={closePicker}
        />
      )}
    </>
  );
}
