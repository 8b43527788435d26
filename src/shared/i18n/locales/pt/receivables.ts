import type { Translation } from '../../Translation';
import type * as en from '../en';

export const receivables: Translation<typeof en.receivables> = {};
