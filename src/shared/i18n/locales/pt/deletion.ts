import type { Translation } from '../../Translation';
import type * as en from '../en';

export const deletion: Translation<typeof en.deletion> = {};
