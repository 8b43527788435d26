import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ProcessorUnavailableError } from '../processor/client';
import { ApiError } from './ApiError';
import { STATUS_BY_ERROR_CODE } from './errorCodes';

/** What Express's router and body parsers throw for a request that they cannot read. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ProcessorUnavailableError) {
    return new ApiError('processor_unavailable', 'the payment processor did not respond');
  }
  const requestError = requestErrorSchema.safeParse(error);
  if (!requestError.success) {
    return new ApiError('internal_error', 'the request failed unexpectedly');
  }
  return requestError.data.status === 413
    ? new ApiError('payload_too_large', 'the request body exceeds the size limit')
    : new ApiError('malformed_request', 'the request could not be parsed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, _request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error({ error }, 'request failed');
    }
    if (response.headersSent) {
      // Closing the connection keeps a truncated download from passing as complete.
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...details });
  };
}
