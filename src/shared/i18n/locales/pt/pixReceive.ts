import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pixReceive: Translation<typeof en.pixReceive> = {};
