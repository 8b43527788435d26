import type { Translation } from '../../Translation';
import type * as en from '../en';

export const performance: Translation<typeof en.performance> = {};
