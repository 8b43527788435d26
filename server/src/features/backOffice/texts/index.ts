import type { Language } from '../../../http/language';
import { en } from './en';
import { pt } from './pt';

export const BACK_OFFICE_TEXTS: Record<Language, typeof en> = { en, pt };
