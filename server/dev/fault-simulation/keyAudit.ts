import type { Pool } from 'pg';
import type { KeyHistory, PaymentResult } from './context';

/** The statuses that may follow an acknowledged one. Any may follow `pending`. */
const LATER_STATUSES: Record<string, string[]> = {
  completed: ['reversed'],
  approved: ['refunded'],
  paid: ['refunded'],
  // The payment of a charge is accepted even when it arrives after the charge was closed.
  canceled: ['approved', 'paid', 'refunded'],
  expired: ['approved', 'paid', 'refunded'],
  declined: ['approved', 'paid', 'refunded'],
};

const STORED_RESULTS = `
  select idempotency_key::text as key, id, status::text from movements where idempotency_key is not null
  union select description, id, status::text from sales where description is not null
  union select key::text, id, status::text from idempotency_keys join sales on sales.id = sale_id`;

function isRetained({ id, status }: PaymentResult, storedResults: PaymentResult[]): boolean {
  const storedStatus = storedResults.find(stored => stored.id === id)?.status;
  if (!storedStatus) {
    return false;
  }
  return status === 'pending' || [status, ...(LATER_STATUSES[status] ?? [])].includes(storedStatus);
}

/** A cancellation counts as a result, and so does the refusal of every request. */
function countResults(history: KeyHistory, storedResults: PaymentResult[]): number {
  const resultIds = new Set([...history.results, ...storedResults].map(({ id }) => id));
  const isUnpaid = history.isCanceled || history.refusalCount === history.requestCount;
  return resultIds.size + Number(isUnpaid);
}

/** Compares what the clients were told with the database. Returns the offending keys. */
export async function auditKeys(
  pool: Pool,
  histories: KeyHistory[],
): Promise<Record<string, string[]>> {
  const { rows } = await pool.query<PaymentResult & { key: string }>(STORED_RESULTS);
  const storedResultsByKey = new Map<string, PaymentResult[]>();
  for (const row of rows) {
    storedResultsByKey.set(row.key, [...(storedResultsByKey.get(row.key) ?? []), row]);
  }

  function listKeys(
    isViolation: (history: KeyHistory, stored: PaymentResult[]) => boolean,
  ): string[] {
    return histories
      .filter(history => isViolation(history, storedResultsByKey.get(history.idempotencyKey) ?? []))
      .map(history => history.idempotencyKey);
  }

  return {
    [`none of ${histories.length} keys has two results`]: listKeys(
      (history, stored) => countResults(history, stored) > 1,
    ),
    'nothing acknowledged is lost': listKeys(({ results }, stored) =>
      results.some(result => !isRetained(result, stored)),
    ),
  };
}
