import { sql, type Insertable, type Selectable } from 'kysely';
import { getBusinessDate } from '../../../../domain/isoDate';
import type { DatabaseTransaction } from '../../database/connection';
import type { SaleDailyTotals, Sales, SaleStatus } from '../../database/schema.generated';

/** The statuses that count in totals and are settled. */
export const PAID_STATUSES: SaleStatus[] = ['approved', 'paid'];

function getContribution(sale: Selectable<Sales>, sign: 1 | -1): Insertable<SaleDailyTotals> {
  const isReceivable = PAID_STATUSES.includes(sale.status) && sale.settlementId === null;
  return {
    merchantId: sale.merchantId,
    date: getBusinessDate(sale.occurredAt),
    method: sale.method,
    status: sale.status,
    saleCount: sign,
    grossCents: sign * sale.grossCents,
    buyerTotalCents: sign * sale.buyerTotalCents,
    netCents: sign * sale.netCents,
    receivableCount: isReceivable ? sign : 0,
    receivableCents: isReceivable ? sign * sale.netCents : 0,
  };
}

/** Adds `sale` to its row of the daily rollup, or subtracts it when `sign` is -1. */
export async function adjustDailyTotals(
  transaction: DatabaseTransaction,
  sale: Selectable<Sales>,
  sign: 1 | -1,
): Promise<void> {
  const contribution = getContribution(sale, sign);
  const { merchantId, date, method, status, ...sums } = contribution;
  const increments = Object.keys(sums).map(column => [
    column,
    sql`${sql.ref(`saleDailyTotals.${column}`)} + ${sql.ref(`excluded.${column}`)}`,
  ]);
  await transaction
    .insertInto('saleDailyTotals')
    .values(contribution)
    .onConflict(conflict =>
      conflict
        .columns(['merchantId', 'date', 'method', 'status'])
        .doUpdateSet(Object.fromEntries(increments)),
    )
    .execute();
}
