import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android cannot select a weight of a runtime font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;
export type FontWeightName = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeightName,
): { fontSize: number; lineHeight: number; fontFamily: string } {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight] };
}

export const TYPOGRAPHY = {
  metric: { ...createTextStyle(30, 36, 'extrabold'), fontVariant: ['tabular-nums'] },
  screenTitle: { ...createTextStyle(28, 34, 'extrabold'), letterSpacing: -0.5 },
  title: { ...createTextStyle(22, 28, 'extrabold'), letterSpacing: -0.2 },
  heading: createTextStyle(18, 24, 'bold'),
  barTitle: createTextStyle(17, 22, 'bold'),
  cardTitle: createTextStyle(16, 22, 'bold'),
  body: createTextStyle(16, 22, 'regular'),
  button: createTextStyle(15, 20, 'bold'),
  small: createTextStyle(14, 20, 'regular'),
  label: createTextStyle(13, 18, 'semibold'),
  footnote: createTextStyle(13, 18, 'regular'),
  caption: createTextStyle(12, 16, 'regular'),
  sectionLabel: {
    ...createTextStyle(12, 16, 'bold'),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: createTextStyle(11, 14, 'bold'),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
