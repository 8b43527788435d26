import { apiClient } from './client';
import type { Merchant } from './schema.generated';

export async function getMerchant(): Promise<Merchant> {
  return (await apiClient.get('/me')).data;
}
