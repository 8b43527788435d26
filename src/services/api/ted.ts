import { apiClient } from './client';
import type { Bank, Movement, TedRequest, TedSchedule } from './schema.generated';

export async function listBanks(): Promise<Bank[]> {
  return (await apiClient.get('/banks')).data.items;
}

export async function getTedSchedule(): Promise<TedSchedule> {
  return (await apiClient.get('/ted/schedule')).data;
}

export async function sendTed(request: TedRequest): Promise<Movement> {
  return (await apiClient.post('/ted', request)).data;
}
