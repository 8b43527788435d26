import { NfcError } from '../../src/services/device/NfcError';
import type { NfcService } from '../../src/services/device/types';
import { createEmitter, type Emitter } from './emitter';
import type { FakeDeviceSettings } from './settings';

/** Answers a command APDU. Returning null takes the card out of the field. */
export type FakeNfcCard = (command: Uint8Array) => Uint8Array | null | Promise<Uint8Array | null>;

type ReaderState = 'released' | 'waiting' | 'connected';

export interface FakeNfc extends NfcService {
  /** Holds `card` to the phone until the reader is released. */
  presentCard(card: FakeNfcCard): void;
  getReaderState(): ReaderState;
  subscribeToReaderState: Emitter<ReaderState>['subscribe'];
}

export function createFakeNfc(settings: FakeDeviceSettings): FakeNfc {
  const stateChanges = createEmitter<ReaderState>();
  let readerState: ReaderState = 'released';
  let presentedCard: FakeNfcCard | null = null;
  let connection: { resolve(): void; reject(error: NfcError): void } | null = null;

  function setReaderState(state: ReaderState): void {
    readerState = state;
    stateChanges.emit(state);
  }

  function connectPresentedCard(): void {
    if (readerState === 'waiting' && presentedCard) {
      setReaderState('connected');
      connection?.resolve();
    }
  }

  return {
    isSupported: async () => settings.isNfcSupported,
    isEnabled: async () => settings.isNfcSupported && settings.isNfcEnabled,
    async openSettings() {
      settings.isNfcEnabled = true;
    },
    async connect() {
      if (readerState !== 'released') {
        throw new NfcError('reader_failed', `connect was called in reader state ${readerState}`);
      }
      await new Promise<void>((resolve, reject) => {
        connection = { resolve, reject };
        setReaderState('waiting');
        connectPresentedCard();
      });
    },
    async transceive(command) {
      if (readerState !== 'connected') {
        throw new NfcError('canceled');
      }
      const response = await presentedCard?.(command);
      if (!response) {
        presentedCard = null;
        throw new NfcError('card_removed');
      }
      return response;
    },
    async release() {
      connection?.reject(new NfcError('canceled'));
      if (readerState === 'connected') {
        presentedCard = null;
      }
      setReaderState('released');
    },
    presentCard(card) {
      presentedCard = card;
      connectPresentedCard();
    },
    getReaderState: () => readerState,
    subscribeToReaderState: stateChanges.subscribe,
  };
}
