export type Language = 'en' | 'pt';

export const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en-US', pt: 'pt-BR' };

export function getLanguageOfLocale(locale: string): Language {
  return /^pt(-|$)/i.test(locale) ? 'pt' : 'en';
}
