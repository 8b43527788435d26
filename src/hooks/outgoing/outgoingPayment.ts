import type {
  BillLookup,
  PixLookup,
  PixReturnRequest,
  TedRequest,
} from '../../services/api/schema.generated';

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
  /** The recipient's own text in a Pix code. */
  codeDescription?: string | null;
}

interface PixReturnTarget {
  type: 'pixReturn';
  source: PixReturnRequest['source'];
}

interface P2pTarget {
  type: 'p2p';
  accountId: string;
  tradeName?: string | null;
}

export type BankAccount = Pick<
  TedRequest,
  'bankCode' | 'branch' | 'accountNumber' | 'accountType' | 'holderName' | 'holderTaxId'
>;

interface TedTarget {
  type: 'ted';
  bankAccount: BankAccount;
}

interface BillTarget {
  type: 'bill';
  bill: BillLookup;
}

/**
 * What the server needs to route a payment. A new member must be handled in `outgoingOperation` and
 * `useOutgoingDetails`; the compiler reports both.
 */
export type OutgoingTarget = PixTarget | PixReturnTarget | P2pTarget | TedTarget | BillTarget;

/** The result of a recipient screen. It has no amount, so it cannot be sent. */
export interface OutgoingDraft {
  target: OutgoingTarget;
  recipient: Recipient;
}

export interface OutgoingPayment extends OutgoingDraft {
  amountCents: number;
  description?: string;
}
