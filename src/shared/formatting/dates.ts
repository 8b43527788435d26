import { BUSINESS_TIME_ZONE, type IsoDate } from '../../../domain/isoDate';
import { LOCALE_BY_LANGUAGE, type Language } from '../i18n/language';

const FORMAT_OPTIONS = {
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  numericDayMonth: { day: '2-digit', month: '2-digit' },
  dayMonth: { day: 'numeric', month: 'long' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time12Hour: { hour: 'numeric', minute: '2-digit' },
  time24Hour: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
export type DateStyle = Exclude<FormatName, 'time12Hour' | 'time24Hour'>;

// On Hermes, constructing a formatter is a slow native call, and lists format a time per row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(formatName: FormatName, language: Language): Intl.DateTimeFormat {
  const cacheKey = `${language}.${formatName}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
      ...FORMAT_OPTIONS[formatName],
      timeZone: BUSINESS_TIME_ZONE,
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  // Noon UTC falls on the same calendar date in the business time zone.
  const text = getFormatter(style, language).format(new Date(`${date}T12:00:00Z`));
  // Portuguese abbreviations end in a period ("sáb."), which labels omit.
  return text.replace(/\.$/, '');
}

/** `timestamp` is an ISO 8601 instant or milliseconds since the epoch. */
export function formatTime(timestamp: string | number, language: Language): string {
  const formatName = language === 'pt' ? 'time24Hour' : 'time12Hour';
  // A non-breaking space keeps `PM` on the line of its time.
  return getFormatter(formatName, language).format(new Date(timestamp)).replace(/\s/, '\u00a0');
}

/** Formats a duration as `mm:ss`. */
export function formatCountdown(totalSeconds: number): string {
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
