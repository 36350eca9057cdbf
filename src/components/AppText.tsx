import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { createThemedStyles, resolveColor, useTheme } from '../theme/theme';
import type { ForegroundColor } from '../theme/theme';
import type { FontWeightName, TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
}

export const MAX_FONT_SCALE = 2;
export const COMPACT_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text of a part that does not scroll, which would otherwise displace the content. */
export function CompactTextScope({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles[variant],
        { color: resolveColor(theme, color) },
        weight && { fontFamily: theme.fonts[weight] },
        align && { textAlign: align },
        // iOS shrinks only the font, to 4 points when a fixed line height exceeds the rounded frame.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((theme) => theme.typography);
