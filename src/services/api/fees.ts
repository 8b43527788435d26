import { apiClient } from './client';
import type { FeeRate } from './schema.generated';

export async function listFeeRates(): Promise<FeeRate[]> {
  return (await apiClient.get('/fees')).data.items;
}
