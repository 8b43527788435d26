import type { Translation } from '../../Translation';
import type * as en from '../en';

export const bills: Translation<typeof en.bills> = {};
