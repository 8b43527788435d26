import { apiClient } from './client';
import type { PinRequest } from './schema.generated';

export async function createPin(request: PinRequest): Promise<void> {
  await apiClient.post('/pin', request);
}
