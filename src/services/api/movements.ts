import { apiClient } from './client';
import { downloadFile } from './downloadFile';
import type { RequestQuery } from './RequestQuery';
import type { Movement, MovementPage } from './schema.generated';

export async function listMovements(query: RequestQuery<'listMovements'>): Promise<MovementPage> {
  return (await apiClient.get('/movements', { params: query })).data;
}

export async function getMovement(movementId: string): Promise<Movement> {
  return (await apiClient.get(`/movements/${movementId}`)).data;
}

export function exportMovements(query: RequestQuery<'exportMovements'>): Promise<ArrayBuffer> {
  return downloadFile('/movements/export', query);
}

export async function cancelTed(movementId: string): Promise<Movement> {
  return (await apiClient.post(`/movements/${movementId}/cancel`)).data;
}
