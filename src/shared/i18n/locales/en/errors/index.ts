import type { ApiErrorCode } from '../../../../../services/api/ApiError';
import { chargeErrors } from './charge';
import { registrationErrors } from './registration';
import { requestErrors } from './request';
import { securityErrors } from './security';
import { transferErrors } from './transfer';

export const errors = {
  ...requestErrors,
  ...registrationErrors,
  ...securityErrors,
  ...chargeErrors,
  ...transferErrors,
} as const satisfies Record<ApiErrorCode, string>;
