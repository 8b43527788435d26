import { apiClient } from './client';
import { downloadFile } from './downloadFile';
import type { RequestQuery } from './RequestQuery';
import type { Sale, SalePage, SalesSummary, SalesTotals } from './schema.generated';

export type SaleFilter = RequestQuery<'getSalesTotals'>;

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

export async function getSalesTotals(filter: SaleFilter): Promise<SalesTotals> {
  return (await apiClient.get('/sales/totals', { params: filter })).data;
}

export function exportSales(filter: SaleFilter): Promise<ArrayBuffer> {
  return downloadFile('/sales/export', filter);
}
