import {
  DARK_COLORS,
  GRADIENTS,
  HERO_COLORS,
  LIGHT_COLORS,
} from '../../../src/design-system/tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the lowest WCAG contrast ratio of `textColor` over `backgrounds`. */
function getMinContrast(textColor: string, backgrounds: readonly string[]) {
  const ratios = backgrounds.map(background => {
    const ratio = (getLuminance(textColor) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each([
  ['light', LIGHT_COLORS, GRADIENTS.blue, GRADIENTS.heroLight],
  ['dark', DARK_COLORS, GRADIENTS.gold, GRADIENTS.heroDark],
])('%s colors', (_scheme, colors, accentGradient, heroGradient) => {
  it.each([
    'text',
    'textSecondary',
    'placeholder',
    'accent',
    'accentBright',
    'success',
    'warning',
    'error',
  ] as const)('keep %s legible on every surface', role => {
    const surfaces = [colors.background, colors.card, colors.inputFill];

    expect(getMinContrast(colors[role], surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['neutral', 'accent', 'success', 'warning', 'error'] as const)(
    'keep a %s badge legible',
    tone => {
      expect(getMinContrast(colors[tone], [colors[`${tone}Soft`]])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it('keep the main button legible', () => {
    expect(getMinContrast(colors.onAccent, accentGradient)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['text', 'textSecondary', 'accent', 'success', 'warning', 'error'] as const)(
    'keep %s legible on the hero card',
    role => {
      expect(getMinContrast(HERO_COLORS[role], heroGradient)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
