import { maskTaxId } from '../../formats/taxId';
import type { Destination } from '../../ledger/destination';
import type { AccountHolder } from '../../processor/accountHolder';
import { INSTITUTION } from '../accounts/institution';
import type { Recipient } from './schemas';

export interface Counterparty {
  counterpartyName: string;
  counterpartyDoc: string | null;
  counterpartyBank: string | null;
}

/** Who receives an outgoing payment, and how it reaches them. */
export interface Payee extends Omit<Counterparty, 'counterpartyName'> {
  /** Null only for the return of a Pix sale that was paid from another bank. */
  counterpartyName: string | null;
  destination: Destination;
  /** Set for a Tilim account, which is paid without the processor. */
  counterpartyAccountId?: string;
  /** Names something that an account may pay only once, such as a bill. */
  deduplicationKey?: string;
}

export function describeAccountHolder(holder: { legalName: string; taxId: string }): Counterparty {
  return {
    counterpartyName: holder.legalName,
    counterpartyDoc: maskTaxId(holder.taxId),
    counterpartyBank: INSTITUTION.name,
  };
}

export function describeExternalHolder({ name, taxId, bankName }: AccountHolder): Counterparty {
  return { counterpartyName: name, counterpartyDoc: maskTaxId(taxId), counterpartyBank: bankName };
}

export function toRecipient(counterparty: Counterparty): Recipient {
  return {
    name: counterparty.counterpartyName,
    maskedTaxId: counterparty.counterpartyDoc,
    bankName: counterparty.counterpartyBank,
  };
}
