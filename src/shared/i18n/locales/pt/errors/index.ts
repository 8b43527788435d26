import type { Translation } from '../../../Translation';
import type * as en from '../../en';
import { chargeErrors } from './charge';
import { registrationErrors } from './registration';
import { requestErrors } from './request';
import { securityErrors } from './security';
import { transferErrors } from './transfer';

export const errors: Translation<typeof en.errors> = {
  ...requestErrors,
  ...registrationErrors,
  ...securityErrors,
  ...chargeErrors,
  ...transferErrors,
};
