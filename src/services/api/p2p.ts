import { apiClient } from './client';
import type { Movement, P2pRecipient, P2pRequest } from './schema.generated';

export async function lookUpP2pRecipients(phoneOrTaxId: string): Promise<P2pRecipient[]> {
  return (await apiClient.post('/p2p/lookup', { phoneOrTaxId })).data.items;
}

export async function sendP2p(request: P2pRequest): Promise<Movement> {
  return (await apiClient.post('/p2p', request)).data;
}
