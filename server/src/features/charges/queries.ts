import type { Insertable, Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { createId } from '../../database/ids';
import type { Charges } from '../../database/schema.generated';

export type ChargeRow = Selectable<Charges>;
export type ChargeTerms = Omit<Insertable<Charges>, 'id' | 'saleId'>;

export async function insertCharge(
  transaction: DatabaseTransaction,
  saleId: string,
  terms: ChargeTerms,
): Promise<void> {
  await transaction
    .insertInto('charges')
    .values({ ...terms, id: createId(), saleId })
    .execute();
}

export function listCharges(database: Database, saleIds: string[]): Promise<ChargeRow[]> {
  return database
    .selectFrom('charges')
    .selectAll()
    .where(({ eb, fn, val }) => eb('saleId', '=', fn.any(val(saleIds))))
    .execute();
}

export function getCharge(database: Database, saleId: string): Promise<ChargeRow> {
  return database
    .selectFrom('charges')
    .selectAll()
    .where('saleId', '=', saleId)
    .executeTakeFirstOrThrow();
}

export function findChargeRowByToken(
  database: Database,
  token: string,
): Promise<(ChargeRow & { merchantId: string }) | undefined> {
  return database
    .selectFrom('charges')
    .innerJoin('sales', 'sales.id', 'charges.saleId')
    .selectAll('charges')
    .select('merchantId')
    .where('token', '=', token)
    .executeTakeFirst();
}

export async function findPendingMachineSaleId(
  database: Database,
  cardMachineId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('charges')
    .innerJoin('sales', 'sales.id', 'charges.saleId')
    .select('saleId')
    .where('cardMachineId', '=', cardMachineId)
    .where('processorStatus', '<>', 'closed')
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return row?.saleId;
}

/** Changes nothing when the charge was closed while its registration was in flight. */
export async function markChargeOpen(
  database: Database,
  saleId: string,
  { digitableLine, pixCode }: Pick<ChargeTerms, 'digitableLine' | 'pixCode'>,
): Promise<void> {
  await database
    .updateTable('charges')
    .set({ digitableLine, pixCode, processorStatus: 'open' })
    .where('saleId', '=', saleId)
    .where('processorStatus', '=', 'unregistered')
    .execute();
}

export async function markChargeClosed(database: Database, saleId: string): Promise<void> {
  await database
    .updateTable('charges')
    .set({ processorStatus: 'closed' })
    .where('saleId', '=', saleId)
    .execute();
}

/** Lists the sales whose charge has to be registered, expired or closed. */
export async function listUnresolvedSaleIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('charges')
    .innerJoin('sales', 'sales.id', 'charges.saleId')
    .select('saleId')
    .where('processorStatus', '<>', 'closed')
    .where(({ eb, or }) =>
      or([
        eb('processorStatus', '=', 'unregistered'),
        eb('expiresAt', '<=', now),
        eb('status', '<>', 'pending'),
      ]),
    )
    .execute();
  return rows.map(row => row.saleId);
}
