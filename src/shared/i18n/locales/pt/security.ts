import type { Translation } from '../../Translation';
import type * as en from '../en';

export const security: Translation<typeof en.security> = {};
