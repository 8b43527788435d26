import axios, { AxiosError, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/timing';
import { i18n } from '../../shared/i18n/i18n';
import { getLanguageOfLocale, LOCALE_BY_LANGUAGE } from '../../shared/i18n/language';
import type { Unsubscribe } from '../device/types';
import { ApiError } from './ApiError';
import type { Problem } from './schema.generated';

interface ApiSession {
  token: string;
  onUnauthorized(error: ApiError): void;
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

/** React Native on Android reports a timeout as a network error, with OkHttp's message as its text. */
function isTimeout({ code, config, request }: AxiosError): boolean {
  // Reading `responseText` throws for a binary response.
  const isText = config?.responseType !== 'arraybuffer';
  return code === AxiosError.ETIMEDOUT || (isText && request?.responseText === 'timeout');
}

function toApiError(error: AxiosError<Partial<Problem> | null>): ApiError {
  const { response } = error;
  if (!response?.status) {
    return new ApiError(isTimeout(error) ? 'timeout' : 'network_error');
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

function hasCurrentToken({ config }: AxiosResponse): boolean {
  return config.headers.Authorization === `Bearer ${session?.token}`;
}

function validateResponse(response: AxiosResponse): AxiosResponse {
  // Its caller would cache it, or send a follow-up request, as the merchant who is now signed in.
  if (session && response.config.headers.Authorization && !hasCurrentToken(response)) {
    throw new Error('response belongs to an earlier session');
  }
  // The server answers with JSON, bytes or no body. Text is a proxy's page, not a result.
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError('internal_error', { status: response.status });
  }
  return response;
}

function handleError(error: AxiosError<Partial<Problem> | null>): never {
  if (error.code === AxiosError.ERR_CANCELED) {
    throw new Error('request was aborted by its signal');
  }
  const apiError = toApiError(error);
  // A late 401 for an earlier token must not end the current session.
  if (error.response?.status === 401 && hasCurrentToken(error.response)) {
    session?.onUnauthorized(apiError);
  }
  throw apiError;
}

apiClient.interceptors.response.use(validateResponse, handleError);
