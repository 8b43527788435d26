import { apiClient } from './client';
import type {
  ApplicationDeletionRequest,
  DeletionBlockerList,
  PasswordChangeRequest,
  PinRequest,
  SessionList,
} from './schema.generated';

export async function changePassword(request: PasswordChangeRequest): Promise<void> {
  await apiClient.put('/password', request);
}

export async function listSessions(): Promise<SessionList> {
  return (await apiClient.get('/sessions')).data;
}

export async function revokeSession(sessionId: string): Promise<void> {
  await apiClient.delete(`/sessions/${sessionId}`, {
    // A 404 means that the device is already signed out.
    validateStatus: status => status === 204 || status === 404,
  });
}

export async function listDeletionBlockers(): Promise<DeletionBlockerList> {
  return (await apiClient.get('/me/deletion-blockers')).data;
}

export async function deleteAccount(request: PinRequest): Promise<void> {
  await apiClient.delete('/me', { data: request });
}

export async function deleteApplication(request: ApplicationDeletionRequest): Promise<void> {
  await apiClient.delete('/application', { data: request });
}
