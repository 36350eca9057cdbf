import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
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
  /** Follows `address`. */
  badge?: ReactNode;
  /** `IconText`s and badges. They wrap on a narrow screen. */
  children: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
  style?: ViewStyle;
  testID: string;
}

/** The layout that an order and a past visit share in a list. */
export function StripedRow({
  tone = 'neutral',
  statusLabel,
  prefix,
  customerName,
  address,
  badge,
  children,
  style,
  ...cardProps
}: StripedRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const title = (
    <Typography variant="cardTitle" style={!isTextLarge && styles.text}>
      {customerName}
    </Typography>
  );
  return (
    <Card {...cardProps} stripeTone={tone} style={[styles.card, style]}>
      <View style={isTextLarge ? styles.marks : styles.line}>
        {prefix}
        {!isTextLarge && title}
        <Badge label={statusLabel} tone={tone} style={isTextLarge ? undefined : styles.status} />
        {isTextLarge && badge}
      </View>
      {isTextLarge && title}
      <View style={styles.line}>
        <Typography variant="small" style={styles.text}>
          {address}
        </Typography>
        {!isTextLarge && badge}
      </View>
      <View style={styles.marks}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xxs, marginBottom: 10, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.xs },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xxs,
  },
  text: { flex: 1 },
  status: { maxWidth: '50%' },
}));
