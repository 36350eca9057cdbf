import type { OrderStatus } from '@constancia/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, STATUS_TONES, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import type { ToneName } from '../../theme/colors';
import { StatusBadge } from './OrderBadges';

interface StripedRowProps {
  status: OrderStatus;
  customerName: string;
  address: string;
  /** `RowDetail`s and badges. They wrap on a narrow screen. */
  children: ReactNode;
  trailingBadge?: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
  testID: string;
}

/** The layout that an order and a past visit share in a list. */
export function StripedRow({
  status,
  customerName,
  address,
  children,
  trailingBadge,
  ...cardProps
}: StripedRowProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card {...cardProps} stripeColor={tones[STATUS_TONES[status]].solid} style={styles.card}>
      <View style={styles.titleLine}>
        <AppText
          variant="cardTitle"
          numberOfLines={2}
          style={[styles.title, isTextLarge && styles.fullWidthTitle]}
        >
          {customerName}
        </AppText>
        <StatusBadge status={status} />
      </View>
      <AppText variant="small" numberOfLines={2}>
        {address}
      </AppText>
      <View style={styles.detailLine}>
        <View style={styles.details}>{children}</View>
        {trailingBadge}
      </View>
    </Card>
  );
}

interface RowDetailProps {
  icon: IconName;
  text: string;
  tone?: ToneName;
}

export const RowDetail = memo(function RowDetail({ icon, text, tone }: RowDetailProps) {
  const styles = useStyles();
  const color = tone ?? 'secondary';
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="footnote" color={color} weight={tone && 'bold'} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xxs, marginBottom: 10, paddingVertical: spacing.sm },
  // A badge wider than half the row moves to a line of its own.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  title: { flexGrow: 1, flexBasis: '50%' },
  fullWidthTitle: { flexBasis: '100%' },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  details: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xxs,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
}));
