import { getMaxFontScale } from '../../../src/design-system/tokens';

it.each([
  ['body', 2],
  ['heading', 1.7],
  ['keypad', 1],
] as const)('lets %s text scale up to %d times', (variant, expectedScale) => {
  expect(getMaxFontScale(variant)).toBe(expectedScale);
});
