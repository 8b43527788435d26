import { addDays, getBusinessDate, type IsoDate } from '../../../domain/isoDate';
import { i18n } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import { formatDate, formatTime, type DateStyle } from './dates';
import { formatPhone, formatPublicTaxId, formatTaxId } from './identifiers';
import { formatInteger, formatMoney, formatRate, formatSignedMoney } from './numbers';

/** Dates and times are always those of America/Sao_Paulo. */
export interface Formatters {
  formatMoney(amountCents: number): string;
  formatSignedMoney(amountCents: number): string;
  formatRate(basisPoints: number): string;
  formatInteger(value: number): string;
  formatDate(date: IsoDate, style: DateStyle): string;
  /** `Today`, `Yesterday`, `January 6`, or `December 30, 2026` in another year. */
  formatRelativeDate(date: IsoDate): string;
  formatTime(timestamp: string | number): string;
  /** `January 8, 2027, 2:28 PM` */
  formatDateTime(timestamp: string): string;
  /** `Today, 2:28 PM` */
  formatRelativeDateTime(timestamp: string): string;
  formatTaxId(taxId: string): string;
  /** Masks a CPF, for receipts and other text that leaves the phone. */
  formatPublicTaxId(taxId: string): string;
  formatPhone(phone: string): string;
}

function formatRelativeDate(date: IsoDate, language: Language): string {
  const today = getBusinessDate(new Date());
  if (date === today) {
    return i18n.t('common.today', { lng: language });
  }
  if (date === addDays(today, -1)) {
    return i18n.t('common.yesterday', { lng: language });
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'dayMonth' : 'long', language);
}

export function createFormatters(language: Language): Formatters {
  return {
    formatMoney: amountCents => formatMoney(amountCents, language),
    formatSignedMoney: amountCents => formatSignedMoney(amountCents, language),
    formatRate: basisPoints => formatRate(basisPoints, language),
    formatInteger: value => formatInteger(value, language),
    formatDate: (date, style) => formatDate(date, style, language),
    formatRelativeDate: date => formatRelativeDate(date, language),
    formatTime: timestamp => formatTime(timestamp, language),
    formatDateTime(timestamp) {
      const date = getBusinessDate(new Date(timestamp));
      return `${formatDate(date, 'long', language)}, ${formatTime(timestamp, language)}`;
    },
    formatRelativeDateTime(timestamp) {
      const date = getBusinessDate(new Date(timestamp));
      return `${formatRelativeDate(date, language)}, ${formatTime(timestamp, language)}`;
    },
    formatTaxId,
    formatPublicTaxId,
    formatPhone,
  };
}
