import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Typography } from '../../../components/Typography';
import { findProofDraftById } from '../../../services/capture/draft';
import { allowsUnattended } from '../../../services/capture/proofRules';
import { isDeliverable } from '../../../services/orders/nextStop';
import { useDrafts, useScanRun } from '../../../store/captureHooks';
import { useOrder } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import type { ScanParams } from '../../../types/courierRoutes';
import type { StackScreenProps } from '../../../types/navigation';
import { useScannerMode } from '../hooks/useScannerMode';
import { GpsBadge } from './GpsBadge';
import { UnreadableCodeButton } from './UnreadableCodeButton';

const CONTINUOUS_OPTIONS = ['off', 'mailbox', 'under_door'] as const;

export function ScanPanel({ orderId, draftId, stopOrderIds }: ScanParams): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const navigation = useNavigation<StackScreenProps<'Scan'>['navigation']>();
  const { capture, stores } = useUserSession();
  const [scannerMode, setScannerMode] = useScannerMode();
  const order = useOrder(orderId);
  const draft = useDrafts(({ drafts }) => findProofDraftById(drafts, draftId));
  const unattendedMethod = useScanRun((run) => run.unattendedMethod);
  const hasUnattendedOrders = useStore(stores.orders, ({ orders }) =>
    orders.some((candidate) => allowsUnattended(candidate) && isDeliverable(candidate)),
  );
  const isAddingReceipts = Boolean(draftId ?? stopOrderIds);
  const offersContinuous =
    !orderId && !isAddingReceipts && (hasUnattendedOrders || unattendedMethod !== null);
  const variant = scannerMode === 'camera' ? 'overlay' : 'default';

  function getSubject(): [title: string, detail: string] {
    const count = draft?.scans.length ?? 0;
    if (order) return [order.customer.name, order.receiptNumber];
    if (orderId) return [t('result.reassigned'), t('result.reassignedAdvice')];
    if (stopOrderIds)
      return [
        t('scan.stopProgress', { scanCount: count, totalCount: stopOrderIds.length }),
        t('scan.sameReceiver'),
      ];
    if (draftId) return [t('receiptCount', { count }), t('scan.sameReceiver')];
    if (offersContinuous) return [t('continuous.title'), t('continuous.offHint')];
    return [t('scan.anyOrder'), t('scan.anyOrderHint')];
  }
  const [title, detail] = getSubject();

  return (
    <>
      {/* During a run the header has both, which leaves their height to the viewfinder. */}
      {!(offersContinuous && unattendedMethod) && (
        <View style={styles.subject}>
          <Typography variant="cardTitle" numberOfLines={2}>
            {title}
          </Typography>
          <View style={styles.detailRow}>
            <Typography variant="footnote" color="secondary" style={styles.detail}>
              {detail}
            </Typography>
            <GpsBadge />
          </View>
        </View>
      )}
      {offersContinuous && (
        <SegmentedControl
          accessibilityLabel={t('continuous.title')}
          options={CONTINUOUS_OPTIONS.map((value) => ({ value, label: t(`continuous.${value}`) }))}
          value={unattendedMethod ?? 'off'}
          onChange={(value) => capture.setUnattendedMethod(value === 'off' ? null : value)}
          variant={unattendedMethod ? 'default' : variant}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('scan.scannerMode')}
        options={[
          { value: 'camera', label: t('common:scanMethod.camera'), icon: 'camera-outline' },
          { value: 'ring', label: t('scan.ringMode'), icon: 'bluetooth' },
        ]}
        value={scannerMode}
        onChange={setScannerMode}
        variant={variant}
      />
      {isAddingReceipts ? (
        <Button
          label={t('common:actions.done')}
          icon="checkmark"
          disabled={!draft}
          consumesDoubleTap
          onPress={() =>
            draft &&
            navigation.popTo('Proof', { draftId: draft.id, orderId: draft.scans[0].order.id })
          }
        />
      ) : (
        <UnreadableCodeButton order={order} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  subject: { paddingHorizontal: spacing.xxs },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detail: { flex: 1 },
}));
