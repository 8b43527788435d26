import { normalizePastedText, removeSeparators } from './pastedText';

export const MAX_ADDRESS_LINE_LENGTH = 100;
export const MAX_STREET_NUMBER_LENGTH = 20;

const STATE_CODES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(' ');

export function normalizeStateCode(text: string): string {
  return normalizePastedText(text).toUpperCase();
}

export function isValidStateCode(text: string): boolean {
  return STATE_CODES.includes(normalizeStateCode(text));
}

/** A CEP has 8 digits, and the lowest is 01000-000. */
export function isValidPostalCode(text: string): boolean {
  return /^(?!00)\d{8}$/.test(removeSeparators(text));
}
