import type { Order, OrderStatus, Priority } from '@constancia/domain';
import { isOpenStatus, validateStatusTransition } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { PrioritySheet } from './PrioritySheet';
import { ReassignAction } from './ReassignAction';

/** The changes that a supervisor can make to an order whose effective status is `status`. */
export function OrderActions({
  order,
  status,
}: {
  order: Order;
  status: OrderStatus;
}): ReactElement {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const { supervision } = useUserSession();
  const submitWrite = useSupervisorWrite();
  const [isPrioritySheetOpen, setIsPrioritySheetOpen] = useState(false);
  const [isReopenDialogOpen, setIsReopenDialogOpen] = useState(false);

  function changePriority(priority: Priority): void {
    if (priority === order.priority) return;
    void submitWrite({
      enqueue: () => supervision.changePriority(order, priority),
      sentTitle: t('priority.done'),
      subject: order.receiptNumber,
      isSensitive: false,
    });
  }

  function reopenOrder(): void {
    setIsReopenDialogOpen(false);
    void submitWrite({
      enqueue: () => supervision.reopenOrder(order),
      sentTitle: t('reopen.done'),
      subject: order.receiptNumber,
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
        {validateStatusTransition(status, 'pending', 'supervisor') && (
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
      <PrioritySheet
        visible={isPrioritySheetOpen}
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
