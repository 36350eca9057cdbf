import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import type { ToneName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Typography } from '../Typography';

interface StripedRowProps {
  tone?: ToneName;
  statusLabel: string;
  /** Precedes `customerName`. */
  prefix?: ReactNode;
  customerName: string;
  address: string;
  /** `IconText`s and badges. They wrap on a narrow screen. */
  children: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
  style?: ViewStyle;
  testID: string;
}

/**
 * The layout that an order and a past visit share in a list. A search keystroke can replace every
 * row on screen, so the lines come from wrapping and not from nested views.
 */
export function StripedRow({
  tone = 'neutral',
  statusLabel,
  prefix,
  customerName,
  address,
  children,
  style,
  ...cardProps
}: StripedRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card {...cardProps} stripeTone={tone} style={[styles.card, style]}>
      {prefix}
      {isTextLarge && <Badge label={statusLabel} tone={tone} />}
      <Typography variant="cardTitle" style={isTextLarge ? styles.fullLine : styles.title}>
        {customerName}
      </Typography>
      {!isTextLarge && <Badge label={statusLabel} tone={tone} />}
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
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    minHeight: 98,
    marginBottom: 10,
    paddingVertical: spacing.sm,
  },
  // A badge that leaves the name less than this width moves to a line of its own.
  title: { flexGrow: 1, width: '38%' },
  fullLine: { width: '100%' },
}));
