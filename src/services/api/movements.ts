import { apiClient } from './client';
import type { RequestQuery } from './RequestQuery';
import type { Movement, MovementPage } from './schema.generated';

export async function listMovements(query: RequestQuery<'listMovements'>): Promise<MovementPage> {
  return (await apiClient.get('/movements', { params: query })).data;
}

export async function getMovement(movementId: string): Promise<Movement> {
  return (await apiClient.get(`/movements/${movementId}`)).data;
}
