import type { OrderStatus, Priority, ReviewState, Role } from '@constancia/domain';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { AccentColors, ColorScheme, Tone, ToneName } from './colors';
import { ACCENT_COLORS, FIXED_COLORS, MAP_COLORS, SURFACE_COLORS, TONES } from './colors';
import { FONT_FAMILIES, TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  ...FIXED_COLORS,
  typography: TYPOGRAPHY,
  fonts: FONT_FAMILIES,
  spacing: { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 },
  radii: { sm: 10, md: 14, lg: 16, xl: 20, pill: 999 },
  sizes: { touchTarget: 44, field: 48, primaryAction: 52 },
  opacity: { pressed: 0.7, disabled: 0.45 },
} as const;

export type Theme = typeof SHARED_TOKENS & {
  scheme: ColorScheme;
  colors: (typeof SURFACE_COLORS)[ColorScheme] & AccentColors;
  tones: Record<ToneName, Tone>;
  map: (typeof MAP_COLORS)[ColorScheme];
  /** Values for the `boxShadow` style. */
  shadows: { card: string; overlay: string };
};

function createTheme(scheme: ColorScheme, accentName: keyof typeof ACCENT_COLORS): Theme {
  return {
    ...SHARED_TOKENS,
    scheme,
    colors: { ...SURFACE_COLORS[scheme], ...ACCENT_COLORS[accentName][scheme] },
    tones: TONES[scheme],
    map: MAP_COLORS[scheme],
    shadows: { card: '0 1px 2px #0F172A0D', overlay: '0 8px 24px #00000033' },
  };
}

const THEMES: Record<Role, Record<ColorScheme, Theme>> = {
  courier: { light: createTheme('light', 'green'), dark: createTheme('dark', 'green') },
  supervisor: { light: createTheme('light', 'blue'), dark: createTheme('dark', 'blue') },
};

/** The signed-out screens have no role, and use the blue accent. */
export function selectTheme(scheme: ColorScheme, role: Role | null): Theme {
  return THEMES[role ?? 'supervisor'][scheme];
}

export const ThemeContext = createContext(selectTheme('light', null));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose value is built once per theme and shared by every instance. */
export function createThemedValue<Value>(buildValue: (theme: Theme) => Value): () => Value {
  const valueByTheme = new Map<Theme, Value>();

  function getValue(theme: Theme): Value {
    const value = valueByTheme.get(theme) ?? buildValue(theme);
    valueByTheme.set(theme, value);
    return value;
  }

  return function useThemedValue() {
    return getValue(useTheme());
  };
}

export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  return createThemedValue((theme) => StyleSheet.create<Styles>(buildStyles(theme)));
}

/** A foreground colour by name, or a colour value taken from the theme. */
export type ForegroundColor =
  'text' | 'secondary' | 'accent' | 'onAccent' | ToneName | (string & {});

export function resolveColor({ colors, tones }: Theme, color: ForegroundColor): string {
  if (color === 'text') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'accent') return colors.accent;
  if (color === 'onAccent') return colors.onAccent;
  return color in tones ? tones[color as ToneName].text : color;
}

export const STATUS_TONES: Record<OrderStatus, ToneName> = {
  pending: 'warning',
  en_route: 'orange',
  delivered: 'success',
  rejected: 'danger',
  rescheduled: 'violet',
  cancelled: 'neutral',
};

export const PRIORITY_TONES: Record<Priority, ToneName> = {
  low: 'neutral',
  normal: 'neutral',
  high: 'danger',
};

export const REVIEW_STATE_TONES: Record<ReviewState, ToneName> = {
  none: 'neutral',
  pending: 'warning',
  accepted: 'success',
  rejected: 'danger',
};
