import { CHART_SERIES, DARK_COLORS, GRADIENTS, HERO_COLORS, LIGHT_COLORS } from '../tokens';
import type { ColorRole, Colors, GradientStops } from '../tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradients: { accent: GradientStops; hero: GradientStops };
  chartSeries: readonly string[];
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export type ColorScheme = 'light' | 'dark';

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    gradients: { accent: GRADIENTS.blue, hero: GRADIENTS.heroLight },
    chartSeries: CHART_SERIES.light,
  },
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    gradients: { accent: GRADIENTS.gold, hero: GRADIENTS.heroDark },
    chartSeries: CHART_SERIES.dark,
  },
};

/** The theme of everything inside a navy surface. */
export const HERO_THEME: Theme = { ...THEMES.dark, colors: HERO_COLORS };

/** Returns a styled-components interpolation for the color of `role`. */
export function getColor(role: ColorRole): (props: { theme: Theme }) => string {
  return ({ theme }) => theme.colors[role];
}
