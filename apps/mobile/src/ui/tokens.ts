const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEAE4',
  text: '#1A2329',
  textSecondary: '#424E57',
  controlBorder: '#707C85',
  divider: '#DAD8D1',
  primary: '#17507E',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1EDF8',
  safe: '#0A6555',
  safeTint: '#DCF2EC',
  moderate: '#7A5200',
  moderateTint: '#FDEFC3',
  high: '#9A1B2B',
  onHigh: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#111619',
    surface: '#1C2328',
    surfaceMuted: '#283138',
    text: '#EDF0F2',
    textSecondary: '#B9C3CA',
    controlBorder: '#83919B',
    divider: '#333E46',
    primary: '#93C5F2',
    onPrimary: '#0B2236',
    primaryTint: '#1A3347',
    safe: '#7ADCC3',
    safeTint: '#12362F',
    moderate: '#F7D36B',
    moderateTint: '#3B3010',
    high: '#FF9088',
    onHigh: '#36080A',
  },
};

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '600' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '600' },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 27, fontWeight: '400' },
  label: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  secondary: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  secondaryLabel: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  tabLabel: { fontSize: 13, lineHeight: 16, fontWeight: '600' },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, round: 999 } as const;
export const TOUCH_TARGET = { minimum: 48, button: 56 } as const;
export const MAX_FONT_SCALE = 2;

/** As in the system's own styles, a heading grows by no more points than body text does. */
export function getMaxFontScale(fontSize: number): number {
  const maxGrowth = TYPOGRAPHY.body.fontSize * (MAX_FONT_SCALE - 1);
  return Math.min(MAX_FONT_SCALE, 1 + maxGrowth / fontSize);
}
