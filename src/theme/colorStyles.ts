import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { ToneName } from './colors';
import { createThemedValue, resolveColor, type ForegroundColor } from './theme';

// A style that keeps its identity is skipped by the renderer, while an inline one is processed again.
const useForegroundStyles = createThemedValue((theme) =>
  StyleSheet.create(
    Object.fromEntries(
      ['text', 'secondary', 'accent', 'onAccent', ...Object.keys(theme.tones)].map((name) => [
        name,
        { color: resolveColor(theme, name) },
      ]),
    ),
  ),
);

export function useForegroundStyle(color: ForegroundColor): TextStyle {
  return useForegroundStyles()[color] ?? { color };
}

type ToneStyles = { fill: { backgroundColor: string }; border: ViewStyle; stripe: ViewStyle };

export const useToneStyles = createThemedValue(
  ({ tones }) =>
    Object.fromEntries(
      Object.entries(tones).map(([name, { fill, border, solid }]) => [
        name,
        StyleSheet.create<ToneStyles>({
          fill: { backgroundColor: fill },
          border: { borderColor: border },
          stripe: { borderLeftWidth: 4, borderLeftColor: solid },
        }),
      ]),
    ) as Record<ToneName, ToneStyles>,
);
