import { apiClient } from './client';
import type { RequestQuery } from './RequestQuery';
import type { Sale, SalePage, SalesSummary } from './schema.generated';

export async function listSales(query: RequestQuery<'listSales'>): Promise<SalePage> {
  return (await apiClient.get('/sales', { params: query })).data;
}

export async function getSale(saleId: string): Promise<Sale> {
  return (await apiClient.get(`/sales/${saleId}`)).data;
}

export async function getSalesSummary(
  query: RequestQuery<'getSalesSummary'>,
): Promise<SalesSummary> {
  return (await apiClient.get('/sales/summary', { params: query })).data;
}
