/**
 * - `contactless_refused`: the card gave no cryptogram for an online authorization.
 * - `credit_unavailable`, `debit_unavailable`: the card has only the other funding.
 * - `wallet_locked`: a phone or watch must verify its owner first.
 */
export type EmvErrorCode =
  | 'contactless_refused'
  | 'credit_unavailable'
  | 'debit_unavailable'
  | 'malformed_response'
  | 'unsupported_card'
  | 'wallet_locked';

/** `message` may name tags, offsets and status words, but never a value from the card. */
export class EmvError extends Error {
  readonly code: EmvErrorCode;

  constructor(code: EmvErrorCode, message: string) {
    super(message);
    this.name = 'EmvError';
    this.code = code;
  }
}
