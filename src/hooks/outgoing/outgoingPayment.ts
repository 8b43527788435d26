import type { PixLookup } from '../../services/api/schema.generated';

/** Who receives the money, as the user confirms it. */
export interface Recipient {
  name: string;
  taxId: string | null;
  bankName: string | null;
}

interface PixTarget {
  type: 'pix';
  lookupId: string;
  pixKey: PixLookup['pixKey'];
}

/**
 * What the server needs to route a payment. A new member must be handled in `outgoingOperation` and
 * `useOutgoingDetails`; the compiler reports both.
 */
export type OutgoingTarget = PixTarget;

/** The result of a recipient screen. It has no amount, so it cannot be sent. */
export interface OutgoingDraft {
  target: OutgoingTarget;
  recipient: Recipient;
}

export interface OutgoingPayment extends OutgoingDraft {
  amountCents: number;
  description?: string;
}
