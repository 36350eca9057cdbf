import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../theme/colors';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';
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
        <View style={styles.header}>
          <View style={[styles.iconTile, { backgroundColor: applyOpacity(text, 0.13) }]}>
            <Icon name={icon} size={18} color={tone} />
          </View>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </View>
        <AppText variant="metric" color={tone} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </LinearGradient>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  iconTile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  label: { flex: 1 },
}));
