import { FAKE_CARDS } from '../cards';
import type { FakeNfc } from '../nfc';

const PICKER_STYLE = `
  position: fixed; top: 0; left: 72px; right: 0; z-index: 10000; display: flex; gap: 4px;
  padding: 2px; overflow-x: auto; white-space: nowrap; background: #2B2F36;`;

/** Shows one button per simulated card while the reader waits for one. */
export function attachCardPicker(nfc: FakeNfc): void {
  const picker = document.createElement('div');
  picker.dataset.testid = 'card-picker';
  picker.style.cssText = PICKER_STYLE;

  for (const [label, createCard] of Object.entries(FAKE_CARDS)) {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', () => nfc.presentCard(createCard()));
    picker.append(button);
  }

  nfc.subscribeToReaderState(state =>
    state === 'waiting' ? document.body.append(picker) : picker.remove(),
  );
}
