import type { Translation } from '../../Translation';
import type * as en from '../en';

export const period: Translation<typeof en.period> = {};
