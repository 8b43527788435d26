import type { APIRequestContext } from '@playwright/test';
import { API_URL } from './environment';

/** Calls the server directly, to arrange a test or to check what it stored. Throws unless 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
    private readonly clockOffsetMs = 0,
  ) {}

  /** Returns a client whose requests the server handles as if it were `time`. */
  cloneWithTime(time: Date): ApiClient {
    return new ApiClient(this.request, this.token, time.getTime() - Date.now());
  }

  get<Body>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  post<Body>(path: string, data?: object): Promise<Body> {
    return this.sendRequest('POST', path, data);
  }

  put<Body>(path: string, data: object): Promise<Body> {
    return this.sendRequest('PUT', path, data);
  }

  async sendRequest<Body>(method: string, pathOrUrl: string, data?: object): Promise<Body> {
    const response = await this.request.fetch(new URL(pathOrUrl, API_URL).href, {
      method,
      data,
      headers: {
        'Clock-Offset-Ms': String(this.clockOffsetMs),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }
}
