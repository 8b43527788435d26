import type { IsoDate } from './isoDate';
import { normalizePastedText } from './pastedText';

const CARD_BRANDS = [
  'visa',
  'mastercard',
  'elo',
  'amex',
  'hipercard',
  'hiper',
  'diners',
  'discover',
  'jcb',
  'maestro',
  'unionpay',
] as const;
export type CardBrand = (typeof CARD_BRANDS)[number];

export type CardExpiryViolation = 'malformed' | 'expired';

const MAX_VALIDITY_YEARS = 20;

/** Maps a `type` of the card-validator package to its brand, or to null when it is not accepted. */
export function getCardBrand(validatorType: string | undefined): CardBrand | null {
  if (validatorType === 'american-express') {
    return 'amex';
  }
  if (validatorType === 'diners-club') {
    return 'diners';
  }
  return CARD_BRANDS.find(brand => brand === validatorType) ?? null;
}

/** Returns `MM/YY` for `3/29`, `0329`, `03-2029` and the like, or null for any other text. */
export function normalizeCardExpiry(text: string): string | null {
  const paddedText = normalizePastedText(text).replace(/^\d(?=\D)/, '0$&');
  const match = /^(0[1-9]|1[0-2])[ ./-]*(?:20)?(\d{2})$/.exec(paddedText);
  return match && `${match[1]}/${match[2]}`;
}

/** A card is valid through the last day of its expiry month. */
export function getCardExpiryViolation(
  text: string,
  referenceDate: IsoDate,
): CardExpiryViolation | null {
  const expiry = normalizeCardExpiry(text);
  if (!expiry) {
    return 'malformed';
  }
  const [month, shortYear] = expiry.split('/');
  const year = 2000 + Number(shortYear);
  if (year > Number(referenceDate.slice(0, 4)) + MAX_VALIDITY_YEARS) {
    return 'malformed';
  }
  return `${year}-${month}` < referenceDate.slice(0, 7) ? 'expired' : null;
}

export function isValidCvv(text: string): boolean {
  return /^\d{3,4}$/.test(normalizePastedText(text));
}
