import { NfcError } from '../NfcError';
import type { NfcService } from '../types';

async function rejectUnsupported(): Promise<never> {
  throw new NfcError('reader_failed', 'NFC is not supported on iOS; check isSupported first');
}

/** iOS refuses payment cards to ordinary apps, so the NFC library is not linked there. */
export function createNfc(): NfcService {
  return {
    isSupported: async () => false,
    isEnabled: async () => false,
    openSettings: rejectUnsupported,
    connect: rejectUnsupported,
    transceive: rejectUnsupported,
    release: async () => undefined,
  };
}
