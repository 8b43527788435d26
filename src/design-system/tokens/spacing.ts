export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type Spacing = keyof typeof SPACING;

export const SIZES = {
  gutter: 16,
  contentWidth: 640,
  formWidth: 480,
  touchTarget: 48,
  iconTile: 40,
  input: 52,
  button: 56,
  header: 60,
  tabBar: 64,
} as const;
