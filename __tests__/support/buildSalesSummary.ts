import type { SalesSummary } from '../../src/services/api/schema.generated';

export function buildSalesSummary(overrides: Partial<SalesSummary> = {}): SalesSummary {
  return { saleCount: 0, grossCents: 0, netCents: 0, series: [], byMethod: [], ...overrides };
}
