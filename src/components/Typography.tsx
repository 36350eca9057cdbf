import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { useForegroundStyle } from '../theme/colorStyles';
import type { ForegroundColor } from '../theme/theme';
import { FONT_FAMILIES, TYPOGRAPHY } from '../theme/typography';
import type { FontWeightName, TextVariant } from '../theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeightName;
  align?: 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;
export const COMPACT_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text of a part that does not scroll, which would otherwise displace the content. */
export function CompactTextScope({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colorStyle = useForegroundStyle(color);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles[variant],
        colorStyle,
        weight && styles[weight],
        align && styles[align],
        // iOS shrinks only the font, to 4 points when a fixed line height exceeds the rounded frame.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  extrabold: { fontFamily: FONT_FAMILIES.extrabold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
