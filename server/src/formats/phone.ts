import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils';
import { normalizeMobileNumber } from '../../../domain/pastedText';

/** Returns a Brazilian mobile number in E.164 form, or null for a landline or any other text. */
export function parsePhone(text: string): string | null {
  const mobileNumber = normalizeMobileNumber(text);
  return mobileNumber && isValidMobilePhone(mobileNumber) ? `+55${mobileNumber}` : null;
}
