import { apiClient } from './client';
import { downloadFile } from './downloadFile';
import type { ChargeRequest, RefundRequest, Sale } from './schema.generated';

export async function createCharge(request: ChargeRequest): Promise<Sale> {
  return (await apiClient.post('/charges', request)).data;
}

/** Returns the sale unchanged when it was paid or closed meanwhile. */
export async function cancelCharge(saleId: string): Promise<Sale> {
  return (await apiClient.post(`/sales/${saleId}/cancel`)).data;
}

export async function refundSale(saleId: string, request: RefundRequest): Promise<Sale> {
  return (await apiClient.post(`/sales/${saleId}/refund`, request)).data;
}

export function downloadSlip(saleId: string): Promise<ArrayBuffer> {
  return downloadFile(`/sales/${saleId}/slip`);
}
