import type { Database } from '../../database/connection';
import type { MerchantRow } from '../merchants/queries';

interface UnclaimedBalance extends Pick<MerchantRow, 'id' | 'legalName' | 'taxId' | 'email'> {
  unclaimedCents: number;
  /** A closed account receives nothing but reversals, so this is the time of the last one. */
  lastPostedAt: Date | null;
}

/** Returns the deleted merchants whose account received a reversal, newest reversal first. */
export function listUnclaimedBalances(database: Database): Promise<UnclaimedBalance[]> {
  return database
    .selectFrom('accounts')
    .innerJoin('merchants', 'merchants.id', 'accounts.merchantId')
    .select(['merchants.id', 'legalName', 'taxId', 'email', 'unclaimedCents', 'lastPostedAt'])
    .where('unclaimedCents', '>', 0)
    .orderBy('lastPostedAt', 'desc')
    .execute();
}
