import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getBusinessDate } from '../../../domain/isoDate';
import { listLedgerViolations } from '../../dev/ledgerAudit';
import { historyArbitrary, replayHistory } from '../support/merchantHistory';
import { getResource } from '../support/requests';
import { createMerchant, database, dependencies, setTime } from '../support/server';

const MONTHS = ['2026-12', '2027-01', '2027-02', '2027-03'];
const NEVER = '9999-12';

function getMonth(instant) {
  return instant ? getBusinessDate(instant).slice(0, 7) : NEVER;
}

function sumField(rows, field, predicate) {
  return rows.filter(predicate).reduce((sum, row) => sum + row[field], 0);
}

async function readRawRecords({ id, accountId }) {
  const sales = await database
    .selectFrom('sales')
    .selectAll()
    .where('merchantId', '=', id)
    .execute();
  const entries = await database
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('accountId', '=', accountId)
    .execute();
  return {
    sales: sales.map(sale => ({
      ...sale,
      paidMonth: getMonth(sale.paidAt),
      refundMonth: getMonth(sale.refundedAt),
      settlementMonth: sale.settlementId ? sale.settlementDate?.slice(0, 7) : NEVER,
    })),
    entries: entries.map(({ postedAt, amountCents }) => ({
      month: getMonth(postedAt),
      amountCents,
      creditCents: Math.max(amountCents, 0),
      debitCents: Math.max(-amountCents, 0),
    })),
  };
}

/** Computes a month's terms from single sales and ledger entries, without any rollup. */
function calculateExpectedReport({ sales, entries }, month) {
  const isPaidInMonth = sale => sale.paidMonth === month;
  const isCounted = sale => isPaidInMonth(sale) && sale.status !== 'refunded';
  return {
    sales: {
      saleCount: sales.filter(isCounted).length,
      grossCents: sumField(sales, 'grossCents', isCounted),
      netCents: sumField(sales, 'netCents', isCounted),
      merchantFeeCents: sumField(
        sales,
        'feeCents',
        sale => isCounted(sale) && !sale.feePassThrough,
      ),
      passedOnFeeCents: sumField(sales, 'feeCents', sale => isCounted(sale) && sale.feePassThrough),
    },
    receivables: {
      openingCents: sumField(
        sales,
        'netCents',
        sale =>
          sale.paidMonth < month && sale.refundMonth >= month && sale.settlementMonth >= month,
      ),
      buyerTotalCents: sumField(sales, 'buyerTotalCents', isPaidInMonth),
      feeCents: sumField(sales, 'feeCents', isPaidInMonth),
      refundedNetCents: sumField(sales, 'netCents', sale => sale.refundMonth === month),
      settledNetCents: sumField(sales, 'netCents', sale => sale.settlementMonth === month),
      closingCents: sumField(
        sales,
        'netCents',
        sale => sale.paidMonth <= month && sale.refundMonth > month && sale.settlementMonth > month,
      ),
    },
    balance: {
      openingCents: sumField(entries, 'amountCents', entry => entry.month < month),
      moneyInCents: sumField(entries, 'creditCents', entry => entry.month === month),
      moneyOutCents: sumField(entries, 'debitCents', entry => entry.month === month),
      closingCents: sumField(entries, 'amountCents', entry => entry.month <= month),
    },
  };
}

function expectEquationsToHold({ receivables, balance }) {
  const { openingCents, buyerTotalCents, feeCents, refundedNetCents } = receivables;
  expect(openingCents + buyerTotalCents - feeCents - refundedNetCents).toBe(
    receivables.settledNetCents + receivables.closingCents,
  );
  expect(balance.openingCents + balance.moneyInCents - balance.moneyOutCents).toBe(
    balance.closingCents,
  );
}

it('closes every month of a random history to the cent', { timeout: 240_000 }, async () => {
  const property = fc.asyncProperty(historyArbitrary, async steps => {
    setTime('2026-12-23T12:00:00-03:00');
    const merchant = await createMerchant();

    await replayHistory(merchant, steps);

    expect(await listLedgerViolations(dependencies.pool)).toEqual([]);
    const records = await readRawRecords(merchant);
    for (const month of MONTHS) {
      const report = await getResource(merchant, `/reports/${month}`);
      expect(report).toMatchObject(calculateExpectedReport(records, month));
      expectEquationsToHold(report);
    }
  });

  await fc.assert(property, { seed: 20270131, numRuns: 20, unbiased: true, endOnFailure: true });
});
