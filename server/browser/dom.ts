export function getElement<Match extends Element = HTMLElement>(selector: string): Match {
  const element = document.querySelector<Match>(selector);
  if (!element) {
    throw new Error(`no element matches the selector "${selector}"`);
  }
  return element;
}
