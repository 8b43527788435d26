/** `canceled`: the reader was released. `card_removed`: the card left the field mid-exchange. */
export type NfcErrorCode = 'canceled' | 'card_removed' | 'reader_failed';

export class NfcError extends Error {
  readonly code: NfcErrorCode;

  constructor(code: NfcErrorCode, message = `NFC operation failed with code ${code}`) {
    super(message);
    this.name = 'NfcError';
    this.code = code;
  }
}
