import type { Translation } from '../../Translation';
import type * as en from '../en';

export const welcome: Translation<typeof en.welcome> = {};
