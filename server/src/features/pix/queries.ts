import type { Database } from '../../database/connection';
import type { MerchantStatus } from '../../database/schema.generated';
import type { PixKey } from '../../formats/pixKey';

export interface KeyHolder {
  accountId: string;
  legalName: string;
  taxId: string;
  status: MerchantStatus;
}

export function findKeyHolder(database: Database, pixKey: PixKey): Promise<KeyHolder | undefined> {
  return database
    .selectFrom('pixKeys')
    .innerJoin('accounts', 'accounts.id', 'pixKeys.accountId')
    .innerJoin('merchants', 'merchants.id', 'accounts.merchantId')
    .select(['accountId', 'legalName', 'taxId', 'status'])
    .where('value', '=', pixKey.value)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();
}
