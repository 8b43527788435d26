import type { Pool } from 'pg';
import type { ProcessorRecords } from '../processor-simulator/createSimulator';

type Row = unknown[];

interface Comparison {
  query: string;
  listProcessorRows(records: ProcessorRecords): Row[];
}

const COMPARISONS: Record<string, Comparison> = {
  payouts: {
    query: `
      select id, -amount_cents, status from movements
      where amount_cents < 0 and destination is not null and counterparty_account_id is null
        and status <> 'canceled'`,
    listProcessorRows: ({ payouts }) =>
      [...payouts].map(([id, { request, result }]) => [id, request.amountCents, result.status]),
  },
  refunds: {
    query: 'select id, payment_id, amount_cents, status from refunds',
    listProcessorRows: ({ refunds }) =>
      [...refunds].map(([id, { request, result }]) => [
        id,
        request.paymentId,
        request.amountCents,
        result.status,
      ]),
  },
  'card authorizations': {
    query: 'select id, status from card_authorizations',
    listProcessorRows: ({ authorizations }) =>
      [...authorizations].map(([id, { result }]) => [id, result.status]),
  },
  charges: {
    query: "select sale_id, processor_status = 'closed' from charges",
    listProcessorRows: ({ charges }) => [...charges].map(([id, { isVoided }]) => [id, isVoided]),
  },
  // Each is on a sale, credited to an account or returned: exactly one of these, exactly once.
  'received payments': {
    query: `
      select processor_ref, buyer_total_cents from sales where processor_ref is not null
      union all select end_to_end_id, amount_cents from movements
        where type = 'pix_in' and destination is not null and counterparty_account_id is null
      union all select payment_id, amount_cents from refunds
        where sale_id is null and status = 'completed'`,
    listProcessorRows: ({ authorizations, payments, incomingPix }) => [
      ...[...payments, ...incomingPix].map(([id, { amountCents }]) => [id, amountCents]),
      ...[...authorizations.values()].flatMap(({ result, amountCents }) =>
        result.status === 'approved' ? [[result.paymentId, amountCents]] : [],
      ),
    ],
  },
};

function listDifferences(ourRows: Row[], processorRows: Row[]): string[] {
  const surplusByRow = new Map<string, number>();
  const addSurplus = (row: Row, count: number): unknown =>
    surplusByRow.set(row.join(' '), (surplusByRow.get(row.join(' ')) ?? 0) + count);
  ourRows.forEach(row => addSurplus(row, 1));
  processorRows.forEach(row => addSurplus(row, -1));
  return [...surplusByRow]
    .filter(([, surplus]) => surplus !== 0)
    .map(([row, surplus]) => `${surplus > 0 ? 'only ours' : "only the processor's"}: ${row}`);
}

/** Returns the differing records of each kind. */
export async function auditProcessorRecords(
  pool: Pool,
  records: ProcessorRecords,
): Promise<Record<string, string[]>> {
  const differencesByInvariant: Record<string, string[]> = {};
  for (const [name, { query, listProcessorRows }] of Object.entries(COMPARISONS)) {
    const { rows } = await pool.query({ text: query, rowMode: 'array' });
    const invariant = `our ${rows.length} ${name} equal the processor's`;
    differencesByInvariant[invariant] = listDifferences(rows, listProcessorRows(records));
  }
  return differencesByInvariant;
}
