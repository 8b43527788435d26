import type { Translation } from '../../Translation';
import type * as en from '../en';

export const tabs: Translation<typeof en.tabs> = {};
