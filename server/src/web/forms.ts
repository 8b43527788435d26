import express, { type Response } from 'express';
import { ApiError } from '../http/ApiError';
import type { ErrorCode } from '../http/errorCodes';

export const parseForm = express.urlencoded({ limit: '16kb' });

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Gives `response` the status and header of a `rate_limited` error. Returns the wait in minutes. */
export function applyRateLimitError(response: Response, error: ApiError): number {
  const { retryAfterSeconds = 1 } = error.details;
  response.status(429).set('Retry-After', String(retryAfterSeconds));
  return Math.ceil(retryAfterSeconds / 60);
}
