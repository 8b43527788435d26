import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../shared/formatting/createFormatters';
import { getLanguageOfLocale } from '../shared/i18n/language';

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(getLanguageOfLocale(language)), [language]);
}
