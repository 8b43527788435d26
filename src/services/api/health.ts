import { HEALTH_CHECK_TIMEOUT_MS } from '../../config/timing';
import { apiClient } from './client';

export function isServerHealthy(): Promise<boolean> {
  return apiClient.get('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
