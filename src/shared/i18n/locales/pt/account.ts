import type { Translation } from '../../Translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {};
