import type { Translation } from '../../Translation';
import type * as en from '../en';

export const charge: Translation<typeof en.charge> = {};
