import { isHandoverAllowed, type Order } from '@constancia/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Typography } from '../../../components/Typography';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useFormatter } from '../../../i18n/useFormatter';
import { findNextStop } from '../../../services/capture/continuousScanning';
import { listDraftOrderIds } from '../../../services/capture/draft';
import { useDrafts } from '../../../store/captureHooks';
import { useOrders } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';

interface ContinuousProgressProps {
  deliveredCount: number;
  lastOrder: Order | null;
}

/** The count and the next address. The screen stays awake while this is mounted. */
export function ContinuousProgress({
  deliveredCount,
  lastOrder,
}: ContinuousProgressProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('delivery');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const orders = useOrders();
  const scannedOrderIds = useDrafts(useShallow(({ drafts }) => drafts.flatMap(listDraftOrderIds)));
  const locatingCount = useDrafts(
    ({ drafts }) =>
      drafts.filter(
        (draft) => draft.kind === 'proof' && draft.isAutomatic && draft.scans[0].isLocating,
      ).length,
  );
  const nextStop = useMemo(
    () => findNextStop(orders, lastOrder, new Set(scannedOrderIds)),
    [orders, lastOrder, scannedOrderIds],
  );

  return (
    <Card style={styles.card}>
      <View accessible style={styles.counter}>
        <Typography testID="continuous-count" variant="metric" color="accent">
          {formatNumber(deliveredCount)}
        </Typography>
        <Typography variant="caption" color="secondary">
          {t('continuous.delivered', { count: deliveredCount })}
        </Typography>
      </View>
      <View accessible testID="next-stop" style={styles.nextStop}>
        <Typography variant="sectionLabel" color="secondary">
          {t('continuous.nextStop')}
        </Typography>
        <Typography variant="heading" numberOfLines={3}>
          {nextStop?.customer.address ?? t('continuous.routeFinished')}
        </Typography>
        {nextStop && !isHandoverAllowed(nextStop, 'mailbox') && (
          <Badge tone="violet" icon="person-outline" label={t('continuous.inPerson')} />
        )}
        {locatingCount > 0 && (
          <Badge
            tone="warning"
            icon="locate-outline"
            label={t('continuous.locating', { scanCount: locatingCount })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  nextStop: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
}));
