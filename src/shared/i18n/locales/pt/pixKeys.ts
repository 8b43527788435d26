import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pixKeys: Translation<typeof en.pixKeys> = {};
