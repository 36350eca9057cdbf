import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

const CORNERS_PATH =
  'M8 50V22Q8 8 22 8H50M214 8H242Q256 8 256 22V50M256 214V242Q256 256 242 256H214M50 256H22Q8 256 8 242V214';

/** The four corners that show where to hold the code. */
export function ScanFrame({ size, color }: { size: number; color?: string }): ReactElement {
  const { scanner } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 264 264">
      <G fill="none" stroke={color ?? scanner.frame} strokeLinecap="round">
        <Path d={CORNERS_PATH} strokeWidth={15} strokeOpacity={0.08} />
        <Path d={CORNERS_PATH} strokeWidth={10} strokeOpacity={0.16} />
        <Path d={CORNERS_PATH} strokeWidth={5} />
      </G>
    </Svg>
  );
}
