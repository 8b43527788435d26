import { DateTime } from 'luxon';
import { BUSINESS_TIME_ZONE, type IsoDate } from '../../../domain/isoDate';
import type { Language } from '../http/language';

export const LOCALE_BY_LANGUAGE: Record<Language, string> = { pt: 'pt-BR', en: 'en-US' };

const DATE_FORMATS = {
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Returns `R$ 1.234,56` or `R$1,234.56`. */
export function formatMoney(amountCents: number, language: Language): string {
  return (amountCents / 100).toLocaleString(LOCALE_BY_LANGUAGE[language], {
    style: 'currency',
    currency: 'BRL',
  });
}

export function formatDate(
  date: IsoDate,
  language: Language,
  style: keyof typeof DATE_FORMATS = 'numeric',
): string {
  return DateTime.fromISO(date, { locale: LOCALE_BY_LANGUAGE[language] }).toLocaleString(
    DATE_FORMATS[style],
  );
}

export function formatMonth(date: IsoDate, language: Language): string {
  return formatDate(date, language, 'monthYear');
}

/** Returns the date and time of `instant` in the business time zone. */
export function formatDateTime(instant: Date, language: Language): string {
  const dateTime = DateTime.fromJSDate(instant, { zone: BUSINESS_TIME_ZONE }).setLocale(
    LOCALE_BY_LANGUAGE[language],
  );
  // A numeric English date would be ambiguous to a reader in Brazil.
  return dateTime.toLocaleString(
    language === 'pt' ? DateTime.DATETIME_SHORT : DateTime.DATETIME_MED,
  );
}
