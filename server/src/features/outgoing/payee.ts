import { maskTaxId } from '../../formats/taxId';
import type { Destination } from '../../ledger/movement';
import { INSTITUTION } from '../accounts/institution';

export interface Counterparty {
  counterpartyName: string;
  counterpartyDoc: string | null;
  counterpartyBank: string | null;
}

/** Who receives an outgoing payment, and how it reaches them. */
export interface Payee extends Counterparty {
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
