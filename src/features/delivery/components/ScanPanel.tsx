import { isHandoverAllowed } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Typography } from '../../../components/Typography';
import { isDeliverable, type UnattendedMethod } from '../../../services/capture/continuousScanning';
import { findProofDraftById } from '../../../services/capture/draft';
import { useDrafts } from '../../../store/captureHooks';
import { useOrder } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { useScannerMode } from '../hooks/useScannerMode';
import { GpsBadge } from './GpsBadge';
import { UnreadableCodeButton } from './UnreadableCodeButton';

const CONTINUOUS_OPTIONS = ['off', 'mailbox', 'under_door'] as const;

interface ScanPanelProps {
  orderId?: string;
  draftId?: string;
  unattendedMethod: UnattendedMethod | null;
  onUnattendedMethodChange: (method: UnattendedMethod | null) => void;
}

export const ScanPanel = memo(function ScanPanel({
  orderId,
  draftId,
  unattendedMethod,
  onUnattendedMethodChange,
}: ScanPanelProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const [scannerMode, setScannerMode] = useScannerMode();
  const order = useOrder(orderId);
  const receiptCount = useDrafts(
    ({ drafts }) => findProofDraftById(drafts, draftId)?.scans.length ?? 0,
  );
  const hasUnattendedOrders = useStore(useUserSession().stores.orders, ({ orders }) =>
    orders.some((candidate) => isHandoverAllowed(candidate, 'mailbox') && isDeliverable(candidate)),
  );
  const isAddingReceipts = draftId !== undefined && orderId === undefined;
  const offersContinuous =
    orderId === undefined &&
    draftId === undefined &&
    (hasUnattendedOrders || unattendedMethod !== null);
  const variant = scannerMode === 'camera' ? 'overlay' : 'default';

  function getSubject(): [title: string, detail: string] {
    if (order) return [order.customer.name, order.receiptNumber];
    if (orderId !== undefined) return [t('result.reassigned'), t('result.reassignedAdvice')];
    if (isAddingReceipts)
      return [t('receiptCount', { count: receiptCount }), t('scan.sameReceiver')];
    if (offersContinuous)
      return [
        t('continuous.title'),
        t(unattendedMethod ? 'continuous.hint' : 'continuous.offHint'),
      ];
    return [t('scan.anyOrder'), t('scan.anyOrderHint')];
  }
  const [title, detail] = getSubject();

  return (
    <>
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
      {offersContinuous && (
        <SegmentedControl
          accessibilityLabel={t('continuous.title')}
          options={CONTINUOUS_OPTIONS.map((value) => ({ value, label: t(`continuous.${value}`) }))}
          value={unattendedMethod ?? 'off'}
          onChange={(value) => onUnattendedMethodChange(value === 'off' ? null : value)}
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
        <Button label={t('common:actions.done')} icon="checkmark" onPress={navigation.goBack} />
      ) : (
        <UnreadableCodeButton orderId={order?.id} />
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  subject: { paddingHorizontal: spacing.xxs },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detail: { flex: 1 },
}));
