import { apiClient } from './client';
import type { BillLookup, BillPaymentRequest, Movement } from './schema.generated';

export async function lookUpBill(billCode: string): Promise<BillLookup> {
  return (await apiClient.post('/bills/lookup', { billCode })).data;
}

export async function payBill(request: BillPaymentRequest): Promise<Movement> {
  return (await apiClient.post('/bills/pay', request)).data;
}
