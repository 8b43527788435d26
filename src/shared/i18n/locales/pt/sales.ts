import type { Translation } from '../../Translation';
import type * as en from '../en';

export const sales: Translation<typeof en.sales> = {};
