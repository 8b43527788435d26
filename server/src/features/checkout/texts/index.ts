import type { Language } from '../../../http/language';
import { en } from './en';
import { pt } from './pt';

/** The texts of the pages that a buyer sees: the checkout and the slip's page. */
export const BUYER_TEXTS: Record<Language, typeof en> = { en, pt };
