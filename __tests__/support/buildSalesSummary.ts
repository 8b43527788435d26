import type { SalesSummary } from '../../src/services/api/schema.generated';

export function buildSalesSummary(overrides: Partial<SalesSummary> = {}): SalesSummary {
  const totals = { saleCount: 0, grossCents: 0, netCents: 0 };
  return {
    ...totals,
    startDate: '2027-01-02',
    endDate: '2027-01-08',
    interval: 'day',
    firstSaleDate: null,
    buyerTotalCents: 0,
    averageTicketCents: 0,
    feeCents: 0,
    merchantFeeCents: 0,
    passedOnFeeCents: 0,
    series: [],
    byMethod: [],
    previous: { ...totals, startDate: '2026-12-26', endDate: '2027-01-01' },
    grossChangePercent: null,
    ...overrides,
  };
}
