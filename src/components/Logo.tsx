import { LOGO } from '@constancia/domain';
import { useId } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

export function Logo({ size = 92 }: { size?: number }): ReactElement {
  const { brand } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={brand.flameGradient[0]} />
            <Stop offset="1" stopColor={brand.flameGradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={LOGO.cornerRadius} fill={brand.navy} />
        <Path d={LOGO.flamePath} fill={`url(#${gradientId})`} />
        <Path
          d={LOGO.checkPath}
          fill="none"
          stroke={brand.navy}
          strokeWidth={LOGO.checkStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
