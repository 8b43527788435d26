import { apiClient } from './client';
import type { ChargeRequest, Sale } from './schema.generated';

export async function createCharge(request: ChargeRequest): Promise<Sale> {
  return (await apiClient.post('/charges', request)).data;
}
