/** PostScript names. Android selects a weight by family name, so no style sets `fontWeight`. */
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
  extraBold: 'DMSans-ExtraBold',
} as const;

export const TYPOGRAPHY = {
  keypad: { fontFamily: FONTS.bold, fontSize: 46, lineHeight: 56, letterSpacing: -0.5 },
  amount: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.3 },
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  key: { fontFamily: FONTS.medium, fontSize: 26, lineHeight: 32 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  tile: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system text scale that layouts follow: the 200% of WCAG 1.4.4. */
export const MAX_FONT_SCALE = 2;

/** The largest system text scale that fits the regular layouts and the header bar. */
export const MAX_REGULAR_FONT_SCALE = 1.1;

/** Text grows up to the size of an amount, so small text grows most, as in the system's own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  const scaleToAmountSize = TYPOGRAPHY.amount.fontSize / TYPOGRAPHY[variant].fontSize;
  return Math.min(Math.max(1, scaleToAmountSize), MAX_FONT_SCALE);
}
