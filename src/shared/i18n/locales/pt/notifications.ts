import type { Translation } from '../../Translation';
import type * as en from '../en';

export const notifications: Translation<typeof en.notifications> = {};
