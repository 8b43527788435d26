// These buttons need JavaScript, so the page sends them hidden.
import { getElement } from './dom';

async function copyText(button: HTMLElement): Promise<void> {
  const source = getElement(`#${button.dataset.copySource}`);
  const status = getElement('#copy-status');
  try {
    await navigator.clipboard.writeText(source.innerText.replace(/\D/g, ''));
    status.textContent = status.dataset.copied ?? '';
  } catch {
    // The web views of some chat apps refuse clipboard access.
    getSelection()?.selectAllChildren(source);
    status.textContent = status.dataset.failed ?? '';
  }
}

for (const button of document.querySelectorAll<HTMLElement>('[data-copy-source]')) {
  button.hidden = false;
  button.addEventListener('click', () => copyText(button));
}

for (const button of document.querySelectorAll<HTMLElement>('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => print());
}
