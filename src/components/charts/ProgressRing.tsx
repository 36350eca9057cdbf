import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatter } from '../../i18n/useFormatter';
import type { ToneName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Typography } from '../Typography';

const DEFAULT_SIZE = 108;

interface ProgressRingProps {
  /** From 0 to 100. Null shows a dash. */
  percent: number | null;
  accessibilityLabel: string;
  size?: number;
  tone?: ToneName;
}

export function ProgressRing({
  percent,
  accessibilityLabel,
  size = DEFAULT_SIZE,
  tone = 'success',
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const { formatPercent } = useFormatter();
  const center = size / 2;
  const strokeWidth = size / 9;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.track} />
        {percent !== null && percent > 0 && (
          <Circle
            {...ring}
            stroke={tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Typography variant={size < DEFAULT_SIZE ? 'cardTitle' : 'title'} maxFontSizeMultiplier={1.1}>
        {formatPercent(percent)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
