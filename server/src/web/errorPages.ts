import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { STATUS_BY_ERROR_CODE } from '../http/errorCodes';
import { convertToApiError } from '../http/errorHandler';
import { renderPage } from './renderPage';
import { COMMON_TEXTS } from './texts';

type ErrorPageName = keyof typeof COMMON_TEXTS.en.errors;

export function renderErrorPage(response: Response, status: number, name: ErrorPageName): void {
  renderPage(response.status(status), 'error', COMMON_TEXTS, {
    name,
    retryPath: response.req.path,
  });
}

export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const status = STATUS_BY_ERROR_CODE[convertToApiError(error).code];
    if (status >= 500) {
      logger.error({ error }, 'page request failed');
      renderErrorPage(response, status, 'serverError');
      return;
    }
    renderErrorPage(response, status, status === 404 ? 'notFound' : 'badRequest');
  };
}
