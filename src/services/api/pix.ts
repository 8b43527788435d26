import { apiClient } from './client';
import type {
  Movement,
  PixCodeRequest,
  PixLookup,
  PixReceiveCode,
  PixRecipient,
  PixRequest,
  PixReturnRequest,
} from './schema.generated';

export async function lookUpPixRecipients(pixKeyOrCode: string): Promise<PixLookup[]> {
  return (await apiClient.post('/pix/lookup', { pixKeyOrCode })).data.items;
}

export async function listRecentPixRecipients(): Promise<PixRecipient[]> {
  return (await apiClient.get('/pix/recipients')).data.items;
}

export async function sendPix(request: PixRequest): Promise<Movement> {
  return (await apiClient.post('/pix', request)).data;
}

export async function returnPix(request: PixReturnRequest): Promise<Movement> {
  return (await apiClient.post('/pix/returns', request)).data;
}

export async function createPixCode(request: PixCodeRequest): Promise<PixReceiveCode> {
  return (await apiClient.post('/pix/codes', request)).data;
}

export async function listPixCodePayments(txid: string): Promise<Movement[]> {
  return (await apiClient.get(`/pix/codes/${txid}/payments`)).data.items;
}
