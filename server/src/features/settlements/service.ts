import { getBusinessDate, type IsoDate } from '../../../../domain/isoDate';
import type { DatabaseTransaction } from '../../database/connection';
import { enqueueJobs } from '../../database/jobQueue';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { buildMovement } from '../../ledger/movement';
import { buildPosting } from '../../ledger/postings';
import { getAccount } from '../accounts/queries';
import { lockMerchant } from '../merchants/queries';
import { buildNotificationInsert } from '../notifications/queries';
import {
  insertSettlement,
  listMerchantIdsWithDueSales,
  type SaleSelection,
  type SettlementRow,
} from './queries';

const SETTLEMENT_TIME_OF_DAY_MS = 6 * 60 * 60_000;

/** Returns today from 06:00, and yesterday before then. */
function getLatestDueDate(now: Date): IsoDate {
  return getBusinessDate(new Date(now.getTime() - SETTLEMENT_TIME_OF_DAY_MS));
}

/** Credits the buyers' totals of the selected sales and debits their fees. */
export async function settleSales(
  transaction: DatabaseTransaction,
  selection: SaleSelection,
  now: Date,
): Promise<(SettlementRow & { accountId: string }) | undefined> {
  const settlement = await insertSettlement(transaction, selection, now);
  if (!settlement) {
    return undefined;
  }
  const account = await getAccount(transaction, selection.merchantId);
  const fields = { accountId: account.id, settlementId: settlement.id, createdAt: now };
  const credit = buildMovement({
    ...fields,
    type: 'sale_settlement',
    amountCents: settlement.buyerTotalCents,
  });
  await executeStatement(transaction, buildPosting(credit, 'clearing'));
  if (settlement.feeCents > 0) {
    const fee = buildMovement({ ...fields, type: 'fee', amountCents: -settlement.feeCents });
    await executeStatement(transaction, buildPosting(fee, 'fee_revenue'));
  }
  return { ...settlement, accountId: account.id };
}

export async function settleDueSales(
  { database, clock }: Dependencies,
  merchantId: string,
  dueDate: IsoDate = getLatestDueDate(clock.now()),
): Promise<void> {
  await database.transaction().execute(async transaction => {
    // Two runs for one merchant would otherwise lock its sales in different orders.
    await lockMerchant(transaction, merchantId);
    const settlement = await settleSales(transaction, { merchantId, dueDate }, clock.now());
    if (!settlement) {
      return;
    }
    const notification = buildNotificationInsert({
      accountId: settlement.accountId,
      type: 'sales_settled',
      subjectId: settlement.id,
      amountCents: settlement.netCents,
      createdAt: settlement.createdAt,
    });
    await executeStatement(transaction, notification);
  });
}

export async function enqueueDueSettlements({ database, clock }: Dependencies): Promise<void> {
  const merchantIds = await listMerchantIdsWithDueSales(database, getLatestDueDate(clock.now()));
  await enqueueJobs(database, 'settleDueSales', merchantIds);
}
