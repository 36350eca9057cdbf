import type { OrderStatus } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, STATUS_TONES } from '../../theme/theme';
import { Typography } from '../Typography';
import { Card } from '../Card';
import { OrderStatusBadge } from './OrderBadges';

interface StripedRowProps {
  status: OrderStatus;
  customerName: string;
  address: string;
  /** `IconText`s and badges. They wrap on a narrow screen. */
  children: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
  testID: string;
}

/**
 * The layout that an order and a past visit share in a list. A search keystroke can replace every
 * row on screen, so the lines come from wrapping and not from nested views.
 */
export function StripedRow({
  status,
  customerName,
  address,
  children,
  ...cardProps
}: StripedRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card {...cardProps} stripeTone={STATUS_TONES[status]} style={styles.card}>
      <Typography variant="cardTitle" style={isTextLarge ? styles.fullLine : styles.title}>
        {customerName}
      </Typography>
      <OrderStatusBadge status={status} />
      <Typography variant="small" style={styles.fullLine}>
        {address}
      </Typography>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xxs,
    minHeight: 98,
    marginBottom: 10,
    paddingVertical: spacing.sm,
  },
  // A badge wider than half the row moves to a line of its own.
  title: { flexGrow: 1, width: '50%' },
  fullLine: { width: '100%' },
}));
