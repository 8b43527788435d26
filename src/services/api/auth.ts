import { apiClient } from './client';
import type { SessionToken, SignInRequest } from './schema.generated';

export async function requestToken(request: SignInRequest): Promise<SessionToken> {
  return (await apiClient.post('/auth/login', request)).data;
}

export async function revokeToken(): Promise<void> {
  await apiClient.post('/auth/logout');
}
