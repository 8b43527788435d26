/**
 * Pass these through the `style` prop. styled-components rewrites a `box-shadow` declaration to
 * the `shadow*` properties, which only iOS draws.
 */
export const ELEVATION = {
  card: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.05)' },
  hero: { boxShadow: '0 8px 18px rgba(23, 46, 110, 0.2)' },
  footer: { boxShadow: '0 -4px 16px rgba(4, 8, 20, 0.07)' },
  floating: { boxShadow: '0 10px 24px rgba(4, 8, 20, 0.16)' },
} as const;
