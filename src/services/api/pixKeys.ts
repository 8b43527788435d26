import { apiClient } from './client';
import type { AccountPixKey, PixKeyList, PixKeyRequest } from './schema.generated';

export async function listPixKeys(): Promise<PixKeyList> {
  return (await apiClient.get('/pix/keys')).data;
}

export async function createPixKey(request: PixKeyRequest): Promise<AccountPixKey> {
  return (await apiClient.post('/pix/keys', request)).data;
}

export async function confirmPixKey(pixKeyId: string, code: string): Promise<void> {
  await apiClient.post(`/pix/keys/${pixKeyId}/confirm`, { code });
}

export async function deletePixKey(pixKeyId: string): Promise<void> {
  await apiClient.delete(`/pix/keys/${pixKeyId}`);
}
