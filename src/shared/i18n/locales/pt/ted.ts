import type { Translation } from '../../Translation';
import type * as en from '../en';

export const ted: Translation<typeof en.ted> = {};
