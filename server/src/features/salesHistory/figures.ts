import type { SalesFigures } from './schemas';

export interface SaleSums {
  saleCount: number;
  grossCents: number;
  buyerTotalCents: number;
  netCents: number;
}

export function addSums(rows: SaleSums[]): SaleSums {
  const sums = { saleCount: 0, grossCents: 0, buyerTotalCents: 0, netCents: 0 };
  for (const row of rows) {
    sums.saleCount += row.saleCount;
    sums.grossCents += row.grossCents;
    sums.buyerTotalCents += row.buyerTotalCents;
    sums.netCents += row.netCents;
  }
  return sums;
}

/** The one definition of each derived figure, for the summary, the report and the CSV export. */
export function calculateFigures({
  saleCount,
  grossCents,
  buyerTotalCents,
  netCents,
}: SaleSums): SalesFigures {
  return {
    saleCount,
    grossCents,
    netCents,
    buyerTotalCents,
    averageTicketCents: saleCount === 0 ? 0 : Math.round(grossCents / saleCount),
    feeCents: buyerTotalCents - netCents,
    merchantFeeCents: grossCents - netCents,
    passedOnFeeCents: buyerTotalCents - grossCents,
  };
}

export function calculateChangePercent(currentCents: number, previousCents: number): number | null {
  return previousCents === 0 ? null : Math.round((100 * currentCents) / previousCents) - 100;
}
