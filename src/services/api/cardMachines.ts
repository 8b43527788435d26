import { apiClient } from './client';
import type { CardMachine, PairCardMachineRequest } from './schema.generated';

export async function listCardMachines(): Promise<CardMachine[]> {
  return (await apiClient.get('/card-machines')).data.items;
}

export async function pairCardMachine(request: PairCardMachineRequest): Promise<CardMachine> {
  return (await apiClient.post('/card-machines', request)).data;
}

export async function renameCardMachine({
  id,
  name,
}: Pick<CardMachine, 'id' | 'name'>): Promise<CardMachine> {
  return (await apiClient.put(`/card-machines/${id}`, { name })).data;
}

export async function removeCardMachine(cardMachineId: string): Promise<void> {
  await apiClient.delete(`/card-machines/${cardMachineId}`);
}
