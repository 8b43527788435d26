import { apiClient } from './client';
import type {
  OpenRecoveryList,
  RecoveryCompletion,
  RecoveryProgress,
  RecoverySecret,
  SessionToken,
} from './schema.generated';
import { uploadPhoto, type PhotoUpload } from './uploadPhoto';

export function requestRecovery(
  fields: { email: string; taxId: string; deviceName: string },
  upload: PhotoUpload,
): Promise<RecoverySecret> {
  return uploadPhoto('/recovery', fields, upload);
}

export async function getRecoveryProgress(request: RecoverySecret): Promise<RecoveryProgress> {
  return (await apiClient.post('/recovery/status', request)).data;
}

export async function withdrawRecovery(request: RecoverySecret): Promise<void> {
  await apiClient.post('/recovery/withdraw', request);
}

export async function completeRecovery(request: RecoveryCompletion): Promise<SessionToken> {
  return (await apiClient.post('/recovery/complete', request)).data;
}

export async function listOpenRecoveries(): Promise<OpenRecoveryList> {
  return (await apiClient.get('/recovery-requests')).data;
}

export async function cancelRecovery(recoveryId: string): Promise<void> {
  await apiClient.delete(`/recovery-requests/${recoveryId}`);
}
