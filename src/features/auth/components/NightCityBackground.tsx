import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { FAR_SKYLINE, NEAR_SKYLINE, SKYLINE_HEIGHT, SKYLINE_WIDTH } from './skyline';

export function NightCityBackground({ children }: { children?: ReactNode }): ReactElement {
  const { signIn: colors } = useTheme();
  const styles = useStyles();
  const layers = [
    { ...FAR_SKYLINE, fill: colors.farBuildings },
    { ...NEAR_SKYLINE, fill: colors.ground },
  ];
  return (
    <View style={styles.ground}>
      <StatusBar style="light" />
      <LinearGradient aria-hidden colors={colors.skyGradient} style={styles.sky}>
        <View style={styles.skyline}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${SKYLINE_WIDTH} ${SKYLINE_HEIGHT}`}>
            {layers.map(({ fill, outlinePath, brightWindowsPath, dimWindowsPath }) => (
              <G key={fill}>
                <Path d={outlinePath} fill={fill} />
                <Path d={brightWindowsPath} fill={colors.window} opacity={0.9} />
                <Path d={dimWindowsPath} fill={colors.window} opacity={0.3} />
              </G>
            ))}
          </Svg>
        </View>
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ signIn }) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: signIn.ground },
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: '36%' },
  // Overlaps its neighbours by a pixel, so that rounding leaves no seam.
  skyline: {
    position: 'absolute',
    bottom: -1,
    left: -1,
    right: -1,
    aspectRatio: SKYLINE_WIDTH / SKYLINE_HEIGHT,
  },
}));
