import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';
import { NfcError } from '../NfcError';
import type { NfcService } from '../types';

/** Reader mode keeps the phone's own wallet and other apps from answering the card. */
const READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK +
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};
/** A card can take longer than Android's default timeout to compute its cryptogram. */
const TRANSCEIVE_TIMEOUT_MS = 5000;
/** Android passes a card that is still in the field to other apps once reader mode ends. */
const READER_STOP_DELAY_MS = 1000;
/** The library's message for any failed exchange, which is how a lost tag is reported. */
const TRANSCEIVE_FAILURE_MESSAGE = 'transceive fail';

function convertToNfcError(error: unknown): NfcError {
  const message = error instanceof Error ? error.message : String(error);
  const code = message === TRANSCEIVE_FAILURE_MESSAGE ? 'card_removed' : 'reader_failed';
  return new NfcError(code, message);
}

async function stopReader(): Promise<void> {
  // The second call cancels a request that was still on its way to the native module at release.
  await Promise.all([NfcManager.unregisterTagEvent(), NfcManager.cancelTechnologyRequest()]);
}

export function createNfc(): NfcService {
  let releaseCount = 0;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  /** Settles as `operation` does, unless the reader is released in the meantime. */
  async function awaitInSession<Result>(operation: Promise<Result>): Promise<Result> {
    const releaseCountAtStart = releaseCount;
    const [outcome] = await Promise.allSettled([operation]);
    if (releaseCount !== releaseCountAtStart) {
      throw new NfcError('canceled');
    }
    if (outcome.status === 'rejected') {
      throw convertToNfcError(outcome.reason);
    }
    return outcome.value;
  }

  return {
    isSupported: () => NfcManager.isSupported(),
    isEnabled: () => NfcManager.isEnabled(),
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
    async connect() {
      clearTimeout(stopTimer);
      await awaitInSession(NfcManager.start());
      await awaitInSession(NfcManager.cancelTechnologyRequest());
      // Left to `requestTechnology`, the registration would end on a timer that a retry cannot stop.
      await awaitInSession(NfcManager.registerTagEvent(READER_OPTIONS));
      const technology = await awaitInSession(NfcManager.requestTechnology(NfcTech.IsoDep));
      if (!technology) {
        throw new NfcError('card_removed', 'The tag left the field or does not support IsoDep');
      }
      await awaitInSession(NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS));
    },
    async transceive(command) {
      const response = NfcManager.isoDepHandler.transceive(Array.from(command));
      return Uint8Array.from(await awaitInSession(response));
    },
    async release() {
      releaseCount += 1;
      clearTimeout(stopTimer);
      stopTimer = setTimeout(stopReader, READER_STOP_DELAY_MS);
      await NfcManager.cancelTechnologyRequest();
    },
  };
}
