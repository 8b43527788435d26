import type { Translation } from '../../Translation';
import type * as en from '../en';

export const refund: Translation<typeof en.refund> = {};
