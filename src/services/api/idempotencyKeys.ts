import { apiClient } from './client';
import type { KeyCancellation } from './schema.generated';

export async function cancelIdempotencyKey(idempotencyKey: string): Promise<KeyCancellation> {
  return (await apiClient.post(`/idempotency-keys/${idempotencyKey}/cancel`)).data;
}
