import type { Translation } from '../../Translation';
import type * as en from '../en';

export const openCharge: Translation<typeof en.openCharge> = {};
