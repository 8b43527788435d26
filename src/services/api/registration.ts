import { apiClient } from './client';
import type {
  ApplicationRequest,
  DocumentKind,
  IdentityDocument,
  Merchant,
  RegistrationRequest,
  SessionToken,
} from './schema.generated';
import { uploadPhoto, type PhotoUpload } from './uploadPhoto';

export async function registerMerchant(request: RegistrationRequest): Promise<SessionToken> {
  return (await apiClient.post('/auth/register', request)).data;
}

export async function updateApplication(request: ApplicationRequest): Promise<Merchant> {
  return (await apiClient.put('/application', request)).data;
}

export async function submitApplication(): Promise<Merchant> {
  return (await apiClient.post('/application/submit')).data;
}

export async function listDocuments(): Promise<IdentityDocument[]> {
  return (await apiClient.get('/documents')).data.items;
}

export function uploadDocument(kind: DocumentKind, upload: PhotoUpload): Promise<IdentityDocument> {
  return uploadPhoto('/documents', { kind }, upload);
}
