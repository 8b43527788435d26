import type { TFunction } from 'i18next';
import { ApiError, type ApiErrorCode } from '../../services/api/ApiError';

/** A code that this version of the app does not know gets the generic message. */
export function translateErrorCode(code: ApiErrorCode, t: TFunction): string {
  return t([`errors.${code}`, 'errors.internal_error']);
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('errors.internal_error');
  }
  if (error.code === 'wrong_pin' && error.remainingAttempts !== undefined) {
    return t('pin.wrongPin', { count: error.remainingAttempts });
  }
  return translateErrorCode(error.code, t);
}
