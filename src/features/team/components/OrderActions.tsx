import type { OrderDetail, Priority } from '@constancia/domain';
import { getEffectiveStatus, isOpenStatus, validateStatusTransition } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useBusinessDate } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { CertificateButton } from './CertificateButton';
import { ReassignAction } from './ReassignAction';

const PRIORITY_OPTIONS = [
  { value: 'high', icon: 'arrow-up' },
  { value: 'normal', icon: 'remove' },
  { value: 'low', icon: 'arrow-down' },
] as const;

/** The footer of a supervisor's order detail, with the actions that the order's status allows. */
export function OrderActions({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const styles = useStyles();
  const session = useUserSession();
  const submitWrite = useSupervisorWrite();
  const [isPrioritySheetOpen, setIsPrioritySheetOpen] = useState(false);
  const [isReopenDialogOpen, setIsReopenDialogOpen] = useState(false);
  const status = getEffectiveStatus(order, useBusinessDate());
  const canReopen = validateStatusTransition(status, 'pending', 'supervisor');
  const delivery = order.visits.find(
    ({ kind, outcomeState }) => kind === 'delivery' && outcomeState === 'applied',
  );

  function changePriority(priority: Priority): void {
    if (priority === order.priority) return;
    void submitWrite({
      enqueue: () => session.supervision.changePriority(order, priority),
      successTitle: t('priority.done'),
      isSensitive: false,
    });
  }

  function reopenOrder(): void {
    setIsReopenDialogOpen(false);
    void submitWrite({
      enqueue: () => session.supervision.reopenOrder(order),
      successTitle: t('reopen.done'),
      isSensitive: true,
    });
  }

  return (
    <>
      <View style={styles.row}>
        {isOpenStatus(status) && (
          <Button
            variant="outlined"
            icon="flag-outline"
            label={t('priority.action')}
            onPress={() => setIsPrioritySheetOpen(true)}
            style={styles.button}
          />
        )}
        {canReopen && (
          <Button
            variant="outlined"
            icon="refresh"
            label={t('reopen.action')}
            onPress={() => setIsReopenDialogOpen(true)}
            style={styles.button}
          />
        )}
      </View>
      {isOpenStatus(status) && <ReassignAction order={order} />}
      {status === 'delivered' && delivery && (
        <CertificateButton
          variant="primary"
          deliveryId={delivery.id}
          receiptNumber={order.receiptNumber}
        />
      )}
      <ChoiceSheet
        visible={isPrioritySheetOpen}
        title={t('priority.action')}
        options={PRIORITY_OPTIONS.map((option) => ({
          ...option,
          label: t(`common:priority.${option.value}`),
        }))}
        value={order.priority}
        onSelect={changePriority}
        onClose={() => setIsPrioritySheetOpen(false)}
      />
      <ConfirmDialog
        visible={isReopenDialogOpen}
        icon="refresh"
        title={t('reopen.confirmTitle')}
        message={t('reopen.confirmMessage')}
        confirmLabel={t('reopen.action')}
        onConfirm={reopenOrder}
        onCancel={() => setIsReopenDialogOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
}));
