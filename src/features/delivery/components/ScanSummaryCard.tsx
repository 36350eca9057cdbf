import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useFormatter } from '../../../i18n/useFormatter';
import type { DraftScan } from '../../../services/capture/draft';
import { evaluateScan } from '../../../services/capture/proofRules';
import { useZones } from '../../../store/sessionHooks';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';

const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'navigate-circle',
  warning: 'alert-circle',
} as const;

function ScanFact({
  icon,
  label,
  tone,
}: {
  icon: IconName;
  label: string;
  tone: ToneName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} color={tone} />
      <Typography variant="label" weight="bold" color={tone} style={styles.factLabel}>
        {label}
      </Typography>
    </View>
  );
}

interface ScanSummaryCardProps {
  scan: DraftScan;
  onRemove?: (orderId: string) => void;
}

/** The receipt, and the time and position that its delivery will record. */
export function ScanSummaryCard({ scan, onRemove }: ScanSummaryCardProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const { formatDistance, formatTimeWithSeconds } = useFormatter();
  const styles = useStyles();
  const { fix, isLocating, order } = scan;
  const { location, isWeakFix, isLateFix } = evaluateScan(scan, useZones());
  const settledTone =
    !scan.scanMethod || !fix || isLateFix || isWeakFix || location?.outOfZone
      ? 'warning'
      : 'success';
  const tone = isLocating ? 'info' : settledTone;

  function getAccuracyLabel(): string {
    if (!fix) return t(isLocating ? 'location.searching' : 'location.none');
    if (fix.accuracyM === null) return t('location.unknownAccuracy');
    return t(isWeakFix ? 'location.weakGps' : 'location.accuracy', {
      distance: formatDistance(fix.accuracyM),
    });
  }
  const zoneState = t(location?.outOfZone ? 'location.outOfZone' : 'location.inZone');

  return (
    <Card testID="scan-summary" tone={tone} style={styles.card}>
      <View style={styles.header}>
        <Icon name={TONE_ICONS[tone]} size={30} color={tone} />
        <View style={styles.titles}>
          <Typography variant="cardTitle">
            {t('receipt', { receiptNumber: order.receiptNumber })}
          </Typography>
          <Typography variant="label">{order.customer.name}</Typography>
          <Typography variant="footnote" color="secondary">
            {order.customer.address}
          </Typography>
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            variant="plain"
            consumesDoubleTap
            accessibilityLabel={t('proof.removeReceipt', { receiptNumber: order.receiptNumber })}
            onPress={() => onRemove(order.id)}
            style={styles.removeButton}
          />
        )}
      </View>
      <View accessible style={styles.facts}>
        <ScanFact icon="time-outline" tone={tone} label={formatTimeWithSeconds(scan.capturedAt)} />
        <ScanFact icon="locate-outline" tone={tone} label={getAccuracyLabel()} />
        {location && (
          <ScanFact
            icon="location-outline"
            tone={tone}
            label={
              location.distanceM === null
                ? zoneState
                : t('location.withDistance', {
                    zoneState,
                    distance: formatDistance(location.distanceM),
                  })
            }
          />
        )}
        {!scan.scanMethod && (
          <ScanFact icon="qr-code-outline" tone={tone} label={t('common:scanMethod.none')} />
        )}
        {order.highValue && (
          <ScanFact icon="finger-print" tone="violet" label={t('common:highValue')} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 6, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  removeButton: { margin: -spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: spacing.xxs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  factLabel: { flexShrink: 1 },
}));
