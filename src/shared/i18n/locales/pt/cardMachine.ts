import type { Translation } from '../../Translation';
import type * as en from '../en';

export const cardMachine: Translation<typeof en.cardMachine> = {};
