import type { AxiosResponseHeaders } from 'axios';
import { apiClient } from './client';

/** The timeout covers the whole transfer, and an export can be many megabytes. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** `responseType` also applies to an error response, whose body the client reads as an object. */
function parseProblemBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  if (!headers.hasContentType(/^application\/problem\+json/)) {
    return body;
  }
  // React Native has no TextDecoder, and the fields that the app reads are ASCII.
  return JSON.parse(String.fromCharCode(...new Uint8Array(body)));
}

/** Resolves to the bytes of the response, since decoding it as text drops a byte order mark. */
export async function downloadFile(path: string, params?: object): Promise<ArrayBuffer> {
  const response = await apiClient.get(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: parseProblemBody,
  });
  return response.data;
}
