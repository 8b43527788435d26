import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../../services/api/ApiError';

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new ApiError('network_error');
  }
}
