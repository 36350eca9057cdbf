export type ColorScheme = 'light' | 'dark';
export type ToneName = 'neutral' | 'warning' | 'orange' | 'success' | 'danger' | 'violet' | 'info';
export type Gradient = readonly [string, string];

export interface Tone {
  /** Readable on `fill`, on a card and on the background. */
  text: string;
  fill: string;
  border: string;
  /** For stripes and bars. It is too light for text. */
  solid: string;
}

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function createTone(text: string, fill: string, solid: string): Tone {
  return { text, fill, solid, border: applyOpacity(solid, 0.32) };
}

export const TONES: Record<ColorScheme, Record<ToneName, Tone>> = {
  light: {
    neutral: createTone('#475569', '#F1F4F8', '#94A3B8'),
    warning: createTone('#92400E', '#FFF6E5', '#F59E0B'),
    orange: createTone('#B93C0B', '#FFF1E6', '#EA580C'),
    success: createTone('#146C43', '#E8F6EE', '#198754'),
    danger: createTone('#B02A37', '#FDECEC', '#DC3545'),
    violet: createTone('#6D28D9', '#F3EEFF', '#8B5CF6'),
    info: createTone('#0B5ED7', '#E8F1FF', '#2F7BEA'),
  },
  dark: {
    neutral: createTone('#C3C9D2', '#2A2A2A', '#7B8494'),
    warning: createTone('#FBBF24', '#2A2212', '#F59E0B'),
    orange: createTone('#FB923C', '#2A1F12', '#F97316'),
    success: createTone('#3DD68C', '#14241C', '#2DB875'),
    danger: createTone('#F87171', '#2A1518', '#EF5350'),
    violet: createTone('#C4B5FD', '#1E1730', '#A78BFA'),
    info: createTone('#4DABF7', '#152238', '#339AF0'),
  },
};

export const SURFACE_COLORS = {
  light: {
    background: '#F8FAFC',
    card: '#FFFFFF',
    text: '#1F2937',
    textSecondary: '#5B6472',
    border: '#E2E8F0',
    inputBorder: '#D5DCE5',
    track: '#E8EDF3',
    onAccent: '#FFFFFF',
    backdrop: '#0B1F3A80',
    signatureInk: '#0B1F3A',
  },
  dark: {
    background: '#121212',
    card: '#1E1E1E',
    text: '#E0E0E0',
    textSecondary: '#B0B0B0',
    border: '#333333',
    inputBorder: '#444444',
    track: '#2A2A2A',
    onAccent: '#121212',
    backdrop: '#000000B3',
    signatureInk: '#E0E0E0',
  },
};

export interface AccentColors {
  accent: string;
  /** The fill behind accent text, and the top of the header gradient. */
  accentSoft: string;
  /** Chart bars other than the current one, which uses `accent`. */
  chartBar: string;
  accentGradient: Gradient;
}

export const ACCENT_COLORS: Record<'green' | 'blue', Record<ColorScheme, AccentColors>> = {
  green: {
    light: {
      accent: '#0A6E42',
      accentSoft: '#E4F4EC',
      chartBar: '#A7D8BE',
      accentGradient: ['#0C834E', '#0A6E42'],
    },
    dark: {
      accent: '#3DD68C',
      accentSoft: '#1A2E24',
      chartBar: '#25563D',
      accentGradient: ['#52E09C', '#2FC27B'],
    },
  },
  blue: {
    light: {
      accent: '#0B5ED7',
      accentSoft: '#E8F1FF',
      chartBar: '#B5D0F7',
      accentGradient: ['#2563EB', '#1450CF'],
    },
    dark: {
      accent: '#4DABF7',
      accentSoft: '#1A2838',
      chartBar: '#264A6E',
      accentGradient: ['#66B9FA', '#3D9DEC'],
    },
  },
};

export const MAP_COLORS = {
  light: {
    block: '#E9EDF1',
    street: '#FFFFFF',
    avenue: '#FBE7B2',
    park: '#CDE8D0',
    label: '#4B5563',
    pinOutline: '#FFFFFF',
  },
  dark: {
    block: '#22262C',
    street: '#343A43',
    avenue: '#54492A',
    park: '#1F3A2A',
    label: '#D0D4DA',
    pinOutline: '#121212',
  },
};

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  brand: { navy: '#0B1F3A', flameGradient: ['#38BDF8', '#22C55E'] },
  counter: { fill: '#DC2626', text: '#FFFFFF' },
  toggle: { thumb: '#FFFFFF', trackOff: '#8A94A3' },
  /** From the fewest deliveries to the most. */
  heat: ['#FDE68A', '#F59E0B', '#DC2626'],
  /** Overlays on the camera preview and on full-screen photos. */
  scanner: {
    background: '#0B0F17',
    panel: '#05070BD9',
    control: '#000000A6',
    track: '#2A2D33',
    frame: '#00BFFF',
    text: '#FFFFFF',
    textSecondary: '#CFE0F5',
    onText: '#111827',
  },
  signIn: {
    skyGradient: ['#071526', '#0F2F4D'],
    ground: '#0A2342',
    farBuildings: '#11335C',
    window: '#5CB8F0',
    route: '#5EEAD4',
    startPin: '#22C55E',
    pin: '#22D3EE',
    text: '#FFFFFF',
    textSecondary: '#D3DCE8',
  },
} as const;
