import type { FakeNfc, FakeNfcCard } from '../nfc';

const FILE_NOT_FOUND_RESPONSE = Uint8Array.of(0x6a, 0x82);

/** The cards that a person can hold to the preview, by button label. */
const CARD_FACTORIES: Record<string, () => FakeNfcCard> = {
  'Transit pass': () => () => FILE_NOT_FOUND_RESPONSE,
  'Interrupted tap': () => () => null,
};

const PICKER_STYLE = `
  position: fixed; top: 0; left: 72px; right: 0; z-index: 10000; display: flex; gap: 4px;
  padding: 2px; overflow-x: auto; white-space: nowrap; background: #2B2F36;`;

/** Shows one button per simulated card while the reader waits for one. */
export function attachCardPicker(nfc: FakeNfc): void {
  const picker = document.createElement('div');
  picker.dataset.testid = 'card-picker';
  picker.style.cssText = PICKER_STYLE;

  for (const [label, createCard] of Object.entries(CARD_FACTORIES)) {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', () => nfc.presentCard(createCard()));
    picker.append(button);
  }

  nfc.subscribeToReaderState(state =>
    state === 'waiting' ? document.body.append(picker) : picker.remove(),
  );
}
