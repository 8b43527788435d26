import type { DatabaseTransaction } from '../../database/connection';
import type { SaleRow } from '../sales/queries';

/** The part of creating a charge that differs between sale methods. */
export interface Collection {
  /** Writes the method's own rows in the transaction that creates `sale`. */
  saveRecords(transaction: DatabaseTransaction, sale: SaleRow): Promise<void>;
  /** Calls the processor after that transaction has committed. */
  submitToProcessor(sale: SaleRow): Promise<void>;
}
