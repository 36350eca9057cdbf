import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';

interface ProgressBarProps {
  total: number;
  /** The first segment is the value that a screen reader reports. */
  segments: readonly { value: number; tone: ToneName }[];
  accessibilityLabel: string;
}

export function ProgressBar({
  total,
  segments,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const maximum = Math.max(total, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={segments[0]?.value ?? 0}
      style={styles.track}
    >
      {segments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={{ width: `${(value / maximum) * 100}%`, backgroundColor: tones[tone].solid }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
}));
