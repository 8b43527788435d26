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

interface Session {
  isReleased: boolean;
}

function assertNotReleased(session: Session): void {
  if (session.isReleased) {
    throw new NfcError('canceled');
  }
}

function convertToNfcError(error: unknown): NfcError {
  const message = error instanceof Error ? error.message : String(error);
  const code = message === TRANSCEIVE_FAILURE_MESSAGE ? 'card_removed' : 'reader_failed';
  return new NfcError(code, message);
}

async function stopReader(): Promise<void> {
  // The second call cancels a request that was still on its way to the native module at release.
  await Promise.all([NfcManager.unregisterTagEvent(), NfcManager.cancelTechnologyRequest()]);
}

/** Runs `operation`, and rejects as `canceled` if `session` is released before it settles. */
async function runInSession<Result>(
  session: Session,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    assertNotReleased(session);
    const result = await operation();
    assertNotReleased(session);
    return result;
  } catch (error) {
    assertNotReleased(session);
    throw convertToNfcError(error);
  }
}

async function connectCard(session: Session): Promise<void> {
  await runInSession(session, () => NfcManager.start());
  await runInSession(session, () => NfcManager.cancelTechnologyRequest());
  // Left to `requestTechnology`, the registration would end on a timer that a retry cannot stop.
  await runInSession(session, () => NfcManager.registerTagEvent(READER_OPTIONS));
  const technology = await runInSession(session, () =>
    NfcManager.requestTechnology(NfcTech.IsoDep),
  );
  if (!technology) {
    throw new NfcError('card_removed', 'The tag left the field or does not support IsoDep');
  }
  await runInSession(session, () => NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS));
}

export function createNfc(): NfcService {
  let session: Session = { isReleased: true };
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    isSupported: () => NfcManager.isSupported(),
    isEnabled: () => NfcManager.isEnabled(),
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
    connect() {
      clearTimeout(stopTimer);
      session = { isReleased: false };
      return connectCard(session);
    },
    transceive: command =>
      runInSession(session, async () =>
        Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(command))),
      ),
    async release() {
      session.isReleased = true;
      clearTimeout(stopTimer);
      stopTimer = setTimeout(stopReader, READER_STOP_DELAY_MS);
      await NfcManager.cancelTechnologyRequest();
    },
  };
}
