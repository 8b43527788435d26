import { apiClient } from './client';
import type { Movement, PixLookup, PixLookupRequest, PixRequest } from './schema.generated';

export async function lookUpPixRecipients(request: PixLookupRequest): Promise<PixLookup[]> {
  return (await apiClient.post('/pix/lookup', request)).data.items;
}

export async function sendPix(request: PixRequest): Promise<Movement> {
  return (await apiClient.post('/pix', request)).data;
}
