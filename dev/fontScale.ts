import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;
const TEXT_SELECTOR = '[style*="font-size"]:not(svg *), input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so only React's own tree has them. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  element.style.fontSize ||= getComputedStyle(element).fontSize;
  for (const property of ['fontSize', 'lineHeight'] as const) {
    // A scaled value ends with the parenthesis of `calc`, so it is not scaled twice.
    if (element.style[property].endsWith('px')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style[property] = `calc(${element.style[property]} * ${scale})`;
    }
  }
}

/** Applies the browser's font size setting to the text in `root`, as a phone applies its own. */
export function applyBrowserFontScale(root: HTMLElement): void {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }

  // react-native-web reports a font scale of 1, at launch and after each resize.
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  new MutationObserver(() => {
    root.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(text => scaleText(text, fontScale));
  }).observe(root, { subtree: true, childList: true, attributeFilter: ['style'] });
}
