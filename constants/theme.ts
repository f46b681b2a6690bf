export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, button: 14, card: 16, header: 18, sheet: 26, full: 999 } as const;
export const fontSize = {
  micro: 11,
  caption: 13,
  body: 15,
  heading: 17,
  title: 20,
  display: 22,
  timer: 60,
} as const;

export const MAX_FONT_SCALE = 1.6;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED', '#DB2777'] as const;

/** Fills for icon squares and activities. Each has a contrast of at least 4.5:1 with white. */
export const palette = {
  indigo: '#4F46E5',
  violet: '#7C3AED',
  pink: '#DB2777',
  red: '#DC2626',
  orange: '#CC4A0A',
  amber: '#B45309',
  green: '#05855E',
  teal: '#0B7F9C',
  blue: '#2563EB',
  slate: '#475569',
} as const;

const lightColors = {
  background: '#F8FAFC',
  /** Fields, chips and secondary buttons. */
  fill: '#F1F5F9',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of an unchecked control. */
  outline: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#586579',
  /** Text and icons in the brand colour. */
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  /** The fill behind `onAccent`. */
  primaryFill: '#4F46E5',
  /** Text and icons on the gradient, `primaryFill` and `palette`. */
  onAccent: '#FFFFFF',
  /** Buttons and tracks on the gradient. */
  onAccentTint: '#FFFFFF2E',
  /** The now line, calendar dots and counters. */
  highlight: '#BE185D',
  success: '#15803D',
  successTint: '#E8FDEF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  scrim: '#00000073',
  /** A document page, in either theme. */
  paper: '#FFFFFF',
  shadow: '#0F172A24',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#000000',
  fill: '#1C1C1E',
  card: '#121212',
  border: '#262626',
  outline: '#94A3B8',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  primary: '#818CF8',
  primaryTint: '#1E1B3A',
  highlight: '#F472B6',
  success: '#4ADE80',
  successTint: '#0F2A1A',
  warning: '#FCD34D',
  warningTint: '#33260A',
  danger: '#F87171',
  dangerTint: '#331414',
  scrim: '#000000A6',
  shadow: '#0000008C',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};
