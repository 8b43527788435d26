import { apiClient } from './client';
import type { PinChangeRequest, PinRequest } from './schema.generated';

export async function createPin(request: PinRequest): Promise<void> {
  await apiClient.post('/pin', request);
}

export async function verifyPin(request: PinRequest): Promise<void> {
  await apiClient.post('/pin/verify', request);
}

export async function changePin(request: PinChangeRequest): Promise<void> {
  await apiClient.put('/pin', request);
}
