import type { Translation } from '../../Translation';
import type * as en from '../en';

export const paymentSettings: Translation<typeof en.paymentSettings> = {};
