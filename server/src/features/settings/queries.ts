import type { FeeRate } from '../../../../domain/fees';
import type { Database } from '../../database/connection';
import type { PaymentSettings } from './schemas';

export function getPaymentSettings(
  database: Database,
  merchantId: string,
): Promise<PaymentSettings> {
  return database
    .selectFrom('paymentSettings')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();
}

export function updatePaymentSettings(
  database: Database,
  merchantId: string,
  settings: PaymentSettings,
): Promise<PaymentSettings> {
  return database
    .updateTable('paymentSettings')
    .set(settings)
    .where('merchantId', '=', merchantId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listFeeRates(database: Database): Promise<FeeRate[]> {
  return database
    .selectFrom('feeRates')
    .selectAll()
    .orderBy('method')
    .orderBy('cardFunding')
    .orderBy('installments')
    .execute();
}
