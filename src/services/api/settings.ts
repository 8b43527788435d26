import { apiClient } from './client';
import type { PaymentSettings } from './schema.generated';

export async function getSettings(): Promise<PaymentSettings> {
  return (await apiClient.get('/settings')).data;
}

export async function updateSettings(settings: PaymentSettings): Promise<PaymentSettings> {
  return (await apiClient.put('/settings', settings)).data;
}
