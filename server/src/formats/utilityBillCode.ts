// Barcode: 8 (1), segment (1), value identifier (1), general check digit (1), value (11), issuer
// and free field (29).
// Digitable line: the barcode in four blocks of 11 digits with a check digit each.
import type { BillLayout } from './billLayout';
import { calculateModulo10Digit, calculateUtilityModulo11Digit } from './checkDigits';

const MODULO_10_IDENTIFIERS = ['6', '7'];
const MODULO_11_IDENTIFIERS = ['8', '9'];
/** Under the other identifiers, the value is a quantity of a reference unit. */
const AMOUNT_IN_CENTS_IDENTIFIERS = ['6', '8'];

export const utilityBillLayout: BillLayout = {
  kind: 'utility',
  lineLength: 48,
  blockCheckDigitIndexes: [11, 23, 35, 47],
  toBarcode,
  toDigitableLine,
  hasValidGeneralCheckDigit,
  getAmountCents,
  // The layout has no due-date field.
  getDueDate: () => null,
};

/** `code` is a barcode or a digitable line: the identifier has the same index in both. */
export function hasKnownValueIdentifier(code: string): boolean {
  return [...MODULO_10_IDENTIFIERS, ...MODULO_11_IDENTIFIERS].includes(getValueIdentifier(code));
}

function getValueIdentifier(code: string): string {
  return code.charAt(2);
}

function calculateCheckDigit(digits: string, valueIdentifier: string): number {
  return MODULO_10_IDENTIFIERS.includes(valueIdentifier)
    ? calculateModulo10Digit(digits)
    : calculateUtilityModulo11Digit(digits);
}

function toBarcode(line: string): string {
  return line.replace(/(\d{11})\d/g, '$1');
}

function toDigitableLine(barcode: string): string {
  const valueIdentifier = getValueIdentifier(barcode);
  return barcode.replace(/\d{11}/g, block => block + calculateCheckDigit(block, valueIdentifier));
}

function hasValidGeneralCheckDigit(barcode: string): boolean {
  const otherDigits = barcode.slice(0, 3) + barcode.slice(4);
  return Number(barcode[3]) === calculateCheckDigit(otherDigits, getValueIdentifier(barcode));
}

function getAmountCents(barcode: string): number | null {
  const value = Number(barcode.slice(4, 15));
  const isAmountInCents = AMOUNT_IN_CENTS_IDENTIFIERS.includes(getValueIdentifier(barcode));
  return isAmountInCents && value > 0 ? value : null;
}
