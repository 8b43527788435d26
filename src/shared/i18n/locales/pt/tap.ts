import type { Translation } from '../../Translation';
import type * as en from '../en';

export const tap: Translation<typeof en.tap> = {};
