const BANNER_DURATION_MS = 5000;
const BANNER_ID = 'system-banner';
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 72px; right: 72px; z-index: 10000; width: calc(100% - 144px);
  box-sizing: border-box;
  max-height: 96px; padding: 10px 14px; border: 0; border-radius: 16px; overflow: hidden;
  background: #2B2F36; color: #FFFFFF; box-shadow: 0 6px 20px #00000059; cursor: pointer;
  font: 13px/18px system-ui, sans-serif; text-align: left; overflow-wrap: anywhere;`;

/** Draws what the phone's system would show above the app. A new banner replaces the last. */
export function showBanner(title: string, body: string, onPress?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  heading.style.display = 'block';

  const banner = document.createElement('div');
  banner.setAttribute('role', 'log');
  banner.setAttribute('aria-label', `${title}: ${body}`);
  banner.id = BANNER_ID;
  banner.dataset.testid = BANNER_ID;
  banner.style.cssText = BANNER_STYLE;
  // The banner is not part of the app, so a test's query for the app's text must not find it.
  banner.attachShadow({ mode: 'closed' }).append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.getElementById(BANNER_ID)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
