import axios, { AxiosError } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/timing';
import { i18n } from '../../shared/i18n/i18n';
import { getLanguageOfLocale, LOCALE_BY_LANGUAGE } from '../../shared/i18n/language';
import type { Unsubscribe } from '../device/types';
import { ApiError } from './ApiError';
import type { Problem } from './schema.generated';

interface ApiSession {
  token: string;
  onUnauthorized(): void;
}

let session: ApiSession | null = null;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Repeats the name of an array parameter without brackets, as OpenAPI specifies.
  paramsSerializer: { indexes: null },
});

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function setApiSession(nextSession: ApiSession | null): void {
  session = nextSession;
}

/** Calls `listener` when a request ends, with its error or with null after a success. */
export function subscribeToResponses(listener: (error: ApiError | null) => void): Unsubscribe {
  const interceptorId = apiClient.interceptors.response.use(
    response => {
      listener(null);
      return response;
    },
    (error: unknown) => {
      if (error instanceof ApiError) {
        listener(error);
      }
      throw error;
    },
  );
  return () => apiClient.interceptors.response.eject(interceptorId);
}

function toApiError({ response, code }: AxiosError<Partial<Problem> | null>): ApiError {
  if (!response?.status) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error');
  }
  // A proxy's error has no problem body, though it may be JSON with a `code` of its own.
  const problem = response.data?.status === response.status ? response.data : {};
  return new ApiError(problem.code ?? 'internal_error', { ...problem, status: response.status });
}

apiClient.interceptors.request.use(
  config => {
    config.headers.set('Accept-Language', LOCALE_BY_LANGUAGE[getLanguageOfLocale(i18n.language)]);
    if (session) {
      config.headers.set('Authorization', `Bearer ${session.token}`);
    }
    return config;
  },
  null,
  // Sign out starts its request and drops the token in the same tick.
  { synchronous: true },
);

apiClient.interceptors.response.use(null, (error: AxiosError<Partial<Problem> | null>) => {
  if (error.code === AxiosError.ERR_CANCELED) {
    throw new Error('request was aborted by its signal');
  }
  // A late 401 for an earlier token must not end the current session.
  const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${session?.token}`;
  if (error.response?.status === 401 && hasCurrentToken) {
    session?.onUnauthorized();
  }
  throw toApiError(error);
});
