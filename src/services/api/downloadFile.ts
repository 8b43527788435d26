import { apiClient } from './client';

/** The timeout covers the whole transfer, and an export can be many megabytes. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the bytes of the response, since decoding it as text drops a byte order mark. */
export async function downloadFile(path: string, params?: object): Promise<ArrayBuffer> {
  const response = await apiClient.get(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return response.data;
}
