/** Colors that are the same in both schemes: the mark, artwork and result headers. */
export const BRAND_COLORS = {
  navy: '#172E6E',
  gold: '#F5C451',
  white: '#FFFFFF',
  ink: '#0F172A',
  toast: '#1E293B',
} as const;

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  inputFill: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#5F6E85',
  accent: '#1E3A8A',
  accentBright: '#254AB0',
  onAccent: '#FFFFFF',
  neutral: '#475569',
  success: '#046C4E',
  warning: '#92400E',
  error: '#B91C1C',
  accentSoft: '#E9ECF5',
  neutralSoft: '#E7EAEE',
  successSoft: '#DFEFE9',
  warningSoft: '#F8EBDD',
  errorSoft: '#F9E3E3',
  divider: '#0F172A17',
  controlBorder: '#7C8AA0',
  heroBorder: '#FFFFFF1F',
  artworkFill: '#E3E8F2',
  artworkLine: '#CBD5E1',
  scrim: '#0F172A',
  glowTop: '#E2EBFD',
  glowBottom: '#F8F1DF',
  chartPrimary: '#1E3A8A',
  chartSecondary: '#60A5FA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#040814',
  card: '#0D1730',
  inputFill: '#132040',
  text: '#F8FAFC',
  textSecondary: '#A9B8D0',
  placeholder: '#8595B0',
  accent: '#F5C451',
  accentBright: '#F5C451',
  onAccent: '#040814',
  neutral: '#A9B8D0',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  accentSoft: '#2D2F35',
  neutralSoft: '#212C45',
  successSoft: '#12303E',
  warningSoft: '#2C2D2E',
  errorSoft: '#2C2338',
  divider: '#94A3B829',
  controlBorder: '#64748B',
  heroBorder: '#F5C45159',
  artworkFill: '#1A2B55',
  artworkLine: '#4D6190',
  scrim: '#000000',
  glowTop: '#112449',
  glowBottom: '#211E1A',
  chartPrimary: '#F5C451',
  chartSecondary: '#60A5FA',
};

/** Roles inside a navy surface, which is dark in both schemes. */
export const HERO_COLORS: Colors = {
  ...DARK_COLORS,
  text: '#FFFFFF',
  textSecondary: '#D3DEF7',
  inputFill: '#FFFFFF1F',
  neutral: '#D3DEF7',
  success: '#6EE7B7',
  warning: '#FCD34D',
  error: '#FECACA',
  accentSoft: '#F5C45129',
  neutralSoft: '#04081447',
  successSoft: '#04081447',
  warningSoft: '#04081447',
  errorSoft: '#04081447',
  divider: '#FFFFFF33',
};

/** A status color. Each has a text role of the same name and a `${tone}Soft` fill. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

/** Evenly spaced stops, from the top left corner to the bottom right. */
export type GradientStops = readonly [string, string, ...string[]];

export const GRADIENTS = {
  blue: ['#254AB0', '#172E6E'],
  gold: ['#FDE68A', '#E9A92B'],
  heroLight: ['#172E6E', '#254AB0'],
  heroDark: ['#182A57', '#0A1229'],
  success: ['#08142E', '#0F2F5C', '#065F46'],
  pending: ['#08142E', '#14295E', '#254AB0'],
  failure: ['#08142E', '#232455', '#7F1D1D'],
} as const satisfies Record<string, GradientStops>;

export const RESULT_COLORS = {
  success: { fill: '#0EA673', icon: BRAND_COLORS.white },
  pending: { fill: BRAND_COLORS.gold, icon: BRAND_COLORS.ink },
  failure: { fill: '#DC2626', icon: BRAND_COLORS.white },
} as const;

/** Categorical chart colors, one for each payment method. */
export const CHART_SERIES = {
  light: ['#1E3A8A', '#0F766E', '#D97706', '#7E22CE', '#3B82F6', '#BE185D'],
  dark: ['#F5C451', '#2DD4BF', '#FB923C', '#C084FC', '#60A5FA', '#F472B6'],
} as const;
