import type { Photo } from '../device/types';
import { apiClient } from './client';

/** On a slow mobile connection a photo needs longer than other requests. */
const UPLOAD_TIMEOUT_MS = 90_000;

export interface PhotoUpload {
  photo: Photo;
  onProgress(percent: number): void;
}

export async function uploadPhoto<Result>(
  path: string,
  fields: Record<string, string>,
  { photo, onProgress }: PhotoUpload,
): Promise<Result> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value);
  }
  formData.append('file', photo.formDataPart as Blob);
  const response = await apiClient.postForm(path, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
  });
  return response.data;
}
