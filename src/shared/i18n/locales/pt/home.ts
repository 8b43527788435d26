import type { Translation } from '../../Translation';
import type * as en from '../en';

export const home: Translation<typeof en.home> = {};
