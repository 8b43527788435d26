import { STATUS_BY_CHARGE_ERROR } from './charge';
import { STATUS_BY_REGISTRATION_ERROR } from './registration';
import { STATUS_BY_REQUEST_ERROR } from './request';
import { STATUS_BY_SECURITY_ERROR } from './security';
import { STATUS_BY_TRANSFER_ERROR } from './transfer';

/** Every `code` that the API returns, for a request or for one of its fields. */
export const STATUS_BY_ERROR_CODE = {
  ...STATUS_BY_REQUEST_ERROR,
  ...STATUS_BY_REGISTRATION_ERROR,
  ...STATUS_BY_SECURITY_ERROR,
  ...STATUS_BY_CHARGE_ERROR,
  ...STATUS_BY_TRANSFER_ERROR,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];
