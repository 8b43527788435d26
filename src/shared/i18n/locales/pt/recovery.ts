import type { Translation } from '../../Translation';
import type * as en from '../en';

export const recovery: Translation<typeof en.recovery> = {};
