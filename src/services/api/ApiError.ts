import type { ErrorCode, Problem } from './schema.generated';

/** The server's codes, and three for a request that received no response. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'change_unconfirmed';

type ApiErrorDetails = Partial<Omit<Problem, 'code'>>;

/** A failed request. It holds nothing of the request, whose body may contain a PIN or a card. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when there was no response. */
  readonly status: number | undefined;
  readonly fieldErrors: NonNullable<Problem['fieldErrors']>;
  readonly remainingAttempts: number | undefined;
  readonly lockedUntil: string | undefined;
  readonly isAccountDeleted: boolean;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? [];
    this.remainingAttempts = details.remainingAttempts;
    this.lockedUntil = details.lockedUntil;
    this.isAccountDeleted = details.isAccountDeleted ?? false;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/**
 * True for a 4xx problem from our server, which had no effect. After any other error the outcome is
 * unknown: a proxy's 408, which gets the code `internal_error`, can follow a request that arrived.
 */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code !== 'internal_error' &&
    error.status !== undefined &&
    error.status < 500
  );
}
