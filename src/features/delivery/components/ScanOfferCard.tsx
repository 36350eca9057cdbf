import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ProofDraft } from '../../../services/capture/draft';
import type { ScanOffer } from '../../../services/capture/scanRouter';
import { useCapture } from '../../../store/captureHooks';
import { useOrder } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';

interface ScanOfferCardProps {
  offer: ScanOffer;
  draft: ProofDraft;
}

export function ScanOfferCard({ offer, draft }: ScanOfferCardProps): ReactElement {
  const { t } = useTranslation('delivery');
  const { formatDateTime } = useFormatter();
  const styles = useStyles();
  const capture = useCapture();
  const order = useOrder(offer.type === 'add' ? offer.orderIds.at(-1) : offer.scan.order.id);
  const firstScan = draft.scans.find((scan) => scan.order.id === order?.id) ?? draft.scans[0];
  const isRescan = offer.type === 'rescan';
  return (
    <Card testID="scan-offer" tone="info" style={styles.card}>
      <View role="status">
        <Typography variant="button" color="info">
          {isRescan
            ? t('offer.rescan.title')
            : t('offer.add.title', { count: offer.orderIds.length })}
        </Typography>
        <Typography variant="footnote" numberOfLines={3}>
          {isRescan
            ? t('offer.rescan.message', { time: formatDateTime(firstScan.capturedAt) })
            : order && `${order.customer.name} · ${order.customer.address}`}
        </Typography>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          consumesDoubleTap
          variant={isRescan ? 'primary' : 'outlined'}
          label={t(`offer.${offer.type}.decline`)}
          onPress={() => capture.dismissOffer(draft.id)}
          style={styles.action}
        />
        <Button
          compact
          consumesDoubleTap
          variant={isRescan ? 'outlined' : 'primary'}
          label={t(`offer.${offer.type}.accept`)}
          onPress={capture.acceptOffer}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.xs },
  action: { flex: 1 },
}));
