import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useFormatter } from '../../../i18n/useFormatter';
import type { OrderSnapshot, VisitStamp } from '../../../services/capture/draft';
import { useLocationState } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';

interface IncidentOrderCardProps {
  order: OrderSnapshot;
  /** Null until the first entry, which fixes the time and position. */
  stamp: VisitStamp | null;
}

export function IncidentOrderCard({ order, stamp }: IncidentOrderCardProps): ReactElement {
  const { t } = useTranslation('incidents');
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const hasSignal = useLocationState(({ latestFix }) => latestFix !== null);
  const hasPosition = stamp ? stamp.fix !== null : hasSignal;

  function getPositionLabel(): string {
    if (hasPosition) return t(stamp ? 'withPosition' : 'gpsReady');
    return t(stamp && !stamp.isLocating ? 'noPosition' : 'withoutPosition');
  }

  return (
    <Card>
      <Typography variant="cardTitle">{order.customer.name}</Typography>
      <Typography variant="small" color="secondary">
        {order.customer.address}
      </Typography>
      <View style={styles.badges}>
        <Badge icon="receipt-outline" label={order.receiptNumber} />
        {stamp && <Badge icon="time-outline" label={formatTime(stamp.capturedAt)} />}
        <Badge
          icon="locate-outline"
          tone={hasPosition ? 'success' : 'neutral'}
          label={getPositionLabel()}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
}));
