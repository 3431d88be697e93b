// The light and dark palettes. No colour literal appears outside this directory.

export const lightColors = {
  background: '#F6F7F6',
  card: '#FFFFFF',
  fill: '#E9ECEA',
  selectedFill: '#FFFFFF',
  separator: '#D5DAD7',
  outline: '#868F8A',
  text: '#111614',
  textSecondary: '#59625E',
  accent: '#0B7A5B',
  accentFill: '#E4F4ED',
  accentOverlay: 'rgba(11, 122, 91, 0.14)',
  /** Text and icons on `accent`, `danger` or `stale`. */
  onAccent: '#FFFFFF',
  danger: '#C0271D',
  dangerFill: '#FCEAE8',
  warning: '#7A4E00',
  warningFill: '#FFF0CC',
  stale: '#6B7470',
  switchThumb: '#FFFFFF',
  markerBorder: '#FFFFFF',
  gradientStart: '#0A2A21',
  gradientEnd: '#0B5A44',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#BFE6D8',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0E1110',
  card: '#1B1F1D',
  fill: '#282E2B',
  selectedFill: '#474F4B',
  separator: '#373E3A',
  outline: '#6F7974',
  text: '#F3F5F4',
  textSecondary: '#A3ADA8',
  accent: '#3DD6A3',
  accentFill: '#12332A',
  accentOverlay: 'rgba(61, 214, 163, 0.16)',
  onAccent: '#07130F',
  danger: '#FF8077',
  dangerFill: '#3B1A18',
  warning: '#F5C35B',
  warningFill: '#382B0E',
  stale: '#8F9994',
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

/** The foreground and background of a tinted element, such as a badge or a notice. */
export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'text', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
};
