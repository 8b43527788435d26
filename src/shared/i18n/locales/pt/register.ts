import type { Translation } from '../../Translation';
import type * as en from '../en';

export const register: Translation<typeof en.register> = {};
