import cardValidator from 'card-validator';
import { normalizeCardExpiry } from '../../domain/cards';

const DEFAULT_GAP_INDEXES = [4, 8, 12];
const MAX_CARD_NUMBER_LENGTH = 19;

export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function maskCardNumber(text: string): string {
  const digits = removeNonDigits(text).slice(0, MAX_CARD_NUMBER_LENGTH);
  const gapIndexes = cardValidator.number(digits).card?.gaps ?? DEFAULT_GAP_INDEXES;
  return [...digits]
    .map((digit, index) => (gapIndexes.includes(index) ? ` ${digit}` : digit))
    .join('');
}

/** Leaves room for a four-digit year, which becomes two digits when it is complete. */
export function maskCardExpiry(text: string): string {
  const digits = removeNonDigits(text.replace(/^([2-9]|1(?=\/$))/, '0$1')).slice(0, 6);
  return normalizeCardExpiry(text) ?? digits.replace(/^(\d{2})(?=\d)/, '$1/');
}

export function maskCvv(text: string): string {
  return removeNonDigits(text).slice(0, 4);
}
