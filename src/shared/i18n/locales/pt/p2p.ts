import type { Translation } from '../../Translation';
import type * as en from '../en';

export const p2p: Translation<typeof en.p2p> = {};
