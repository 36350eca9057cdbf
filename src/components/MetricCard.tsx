import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { applyOpacity } from '../theme/colors';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography, CompactTextScope } from './Typography';
import { DIAGONAL_GRADIENT } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface MetricCardProps {
  tone: ToneName;
  icon: IconName;
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
  testID?: string;
}

// Below this window width, divided by the font scale, a long word does not fit beside the icon.
const MIN_INLINE_LABEL_WIDTH = 350;

/** Shares the width of a row equally with its siblings. */
export function MetricCard({
  tone,
  icon,
  label,
  value,
  caption,
  ...cardProps
}: MetricCardProps): ReactElement {
  const { border, fill, text } = useTheme().tones[tone];
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isLabelInline = width / fontScale >= MIN_INLINE_LABEL_WIDTH;
  return (
    <Card
      {...cardProps}
      padded={false}
      accessibilityLabel={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
      style={[styles.card, { borderColor: border }]}
    >
      <LinearGradient
        colors={[fill, applyOpacity(fill, 0.55)]}
        {...DIAGONAL_GRADIENT}
        style={styles.content}
      >
        <CompactTextScope>
          <View style={[styles.header, isLabelInline && styles.inlineHeader]}>
            <View style={[styles.iconTile, { backgroundColor: applyOpacity(text, 0.13) }]}>
              <Icon name={icon} size={18} color={tone} />
            </View>
            <Typography variant="label" style={isLabelInline && styles.inlineLabel}>
              {label}
            </Typography>
          </View>
          <Typography variant="metric" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Typography>
          {caption !== undefined && (
            <Typography variant="caption" color="secondary">
              {caption}
            </Typography>
          )}
        </CompactTextScope>
      </LinearGradient>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: spacing.sm },
  header: { gap: spacing.xs, marginBottom: spacing.xxs },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  iconTile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  inlineLabel: { flex: 1 },
}));
