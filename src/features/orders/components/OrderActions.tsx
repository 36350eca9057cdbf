import type { Order } from '@constancia/domain';
import { canReportMistake, getCoordinates, validateStatusTransition } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { MistakeDialog, type MistakeSubject } from '../../../components/MistakeDialog';
import { useOpenInMaps } from '../../../hooks/useOpenInMaps';
import { useStartDelivery } from '../../../hooks/useStartDelivery';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { findOrderClosure } from '../../../services/capture/proofRules';
import { isDeliverable } from '../../../services/orders/nextStop';
import { useHasProofDraft } from '../../../store/captureHooks';
import { displayToast } from '../../../store/toast';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'delivery']);
  const navigation = useNavigation();
  const session = useUserSession();
  const openInMaps = useOpenInMaps();
  const styles = useStyles();
  const { id: orderId, customer, status } = order;
  const hasDraft = useHasProofDraft(orderId);
  const point = getCoordinates(customer);
  const canVisit = isDeliverable(order);
  const followsIncident = !canVisit && findOrderClosure(order) === null;
  const startDelivery = useStartDelivery();
  const [mistakeSubject, setMistakeSubject] = useState<MistakeSubject>();
  const { data: visits } = useVisitQuery(['orderVisits', orderId], (history) =>
    history.listOrderVisits(orderId),
  );
  const delivery = visits?.find((visit) => visit.orderId === orderId && canReportMistake(visit));
  const routeStart = useMutation({
    mutationFn: () => session.commands.startRoute(orderId),
    onError: () => displayToast({ tone: 'danger', title: t('detail.startRouteFailed') }),
  });

  return (
    <>
      <View style={styles.row}>
        <Button
          label={t('detail.openInMaps')}
          icon="map-outline"
          variant="outlined"
          disabled={!point}
          onPress={() => openInMaps(customer)}
          style={styles.action}
        />
        {canVisit && (
          <Button
            label={t('detail.incident')}
            icon="alert-circle-outline"
            variant="danger"
            onPress={() => navigation.navigate('Incident', { orderId }, { pop: true })}
            style={styles.action}
          />
        )}
        {!canVisit && delivery && (
          <Button
            label={t('delivery:mistake.report')}
            icon="flag-outline"
            variant="danger"
            onPress={() => setMistakeSubject({ visitId: delivery.id, order })}
            style={styles.action}
          />
        )}
      </View>
      {(canVisit || hasDraft) && (
        <View style={styles.row}>
          {!hasDraft && validateStatusTransition(status, 'en_route', 'courier') && (
            <Button
              label={t('detail.startRoute')}
              icon="navigate-outline"
              variant="outlined"
              loading={routeStart.isPending}
              onPress={routeStart.mutate}
              style={styles.action}
            />
          )}
          <Button
            label={t(hasDraft ? 'detail.continueProof' : 'detail.deliver')}
            icon={hasDraft ? 'create-outline' : 'scan-outline'}
            onPress={() => startDelivery([orderId])}
            style={styles.action}
          />
        </View>
      )}
      {followsIncident && !hasDraft && (
        <Button
          label={t('delivery:deliverAnyway')}
          icon="scan-outline"
          variant="outlined"
          onPress={() => startDelivery([orderId])}
        />
      )}
      <MistakeDialog subject={mistakeSubject} onClose={() => setMistakeSubject(undefined)} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
