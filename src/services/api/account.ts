import { apiClient } from './client';
import type { Account } from './schema.generated';

export async function getAccount(): Promise<Account> {
  return (await apiClient.get('/account')).data;
}
