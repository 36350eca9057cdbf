import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { OrderSnapshot } from '../../../services/capture/draft';
import { createThemedStyles } from '../../../theme/theme';

interface IncidentOrderCardProps {
  order: OrderSnapshot;
  hasPosition: boolean;
}

export function IncidentOrderCard({ order, hasPosition }: IncidentOrderCardProps): ReactElement {
  const { t } = useTranslation('incidents');
  const styles = useStyles();
  return (
    <Card>
      <Typography variant="cardTitle">{order.customer.name}</Typography>
      <Typography variant="small" color="secondary">
        {order.customer.address}
      </Typography>
      <View style={styles.badges}>
        <Badge icon="receipt-outline" label={order.receiptNumber} />
        <Badge
          icon="locate-outline"
          tone={hasPosition ? 'success' : 'neutral'}
          label={t(hasPosition ? 'withPosition' : 'withoutPosition')}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
}));
