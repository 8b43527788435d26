import type { Translation } from '../../Translation';
import type * as en from '../en';

export const camera: Translation<typeof en.camera> = {};
