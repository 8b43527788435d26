// Barcode: bank (3), currency (1), general check digit (1), due-date factor (4), amount (10),
// free field (25).
// Digitable line: bank, currency and free field in three blocks with a check digit each, then the
// general check digit, the factor and the amount.
import { addDays, getDaysBetween, type IsoDate } from '../../../domain/isoDate';
import type { BillLayout } from './billLayout';
import { calculateBankSlipModulo11Digit, calculateModulo10Digit } from './checkDigits';

const BRL_CURRENCY_DIGIT = '9';

// The factor counts days from 1000 to 9999 and then restarts.
const MIN_FACTOR = 1_000;
const FACTOR_CYCLE_DAYS = 9_000;
const FACTOR_RESTART_DATE = '2025-02-22';
const MAX_DAYS_UNTIL_DUE = 5_500;

interface BankSlipInput {
  /** 3 digits. */
  bankCode: string;
  dueDate: IsoDate;
  amountCents: number;
  /** 25 digits with which the issuer identifies the slip. */
  freeField: string;
}

export interface BankSlipCode {
  barcode: string;
  digitableLine: string;
}

export const bankSlipLayout: BillLayout = {
  kind: 'bankSlip',
  lineLength: 47,
  blockCheckDigitIndexes: [9, 20, 31],
  toBarcode,
  toDigitableLine,
  hasValidGeneralCheckDigit,
  getAmountCents,
  getDueDate,
};

export function createBankSlipCode(input: BankSlipInput): BankSlipCode {
  const { bankCode, dueDate, amountCents, freeField } = input;
  const amountField = String(amountCents).padStart(10, '0');
  assertDigitCount('bankCode', bankCode, 3);
  assertDigitCount('amountCents', amountField, 10);
  assertDigitCount('freeField', freeField, 25);

  const prefix = bankCode + BRL_CURRENCY_DIGIT;
  const suffix = `${getDueDateFactor(dueDate)}${amountField}${freeField}`;
  const barcode = `${prefix}${calculateBankSlipModulo11Digit(prefix + suffix)}${suffix}`;
  return { barcode, digitableLine: toDigitableLine(barcode) };
}

function assertDigitCount(name: string, value: string, digitCount: number): void {
  if (value.length !== digitCount || /\D/.test(value)) {
    throw new RangeError(`${name} must fill a field of ${digitCount} digits, received "${value}"`);
  }
}

function toBarcode(line: string): string {
  const freeField = line.slice(4, 9) + line.slice(10, 20) + line.slice(21, 31);
  return line.slice(0, 4) + line.slice(32) + freeField;
}

function toDigitableLine(barcode: string): string {
  const blocks = [
    barcode.slice(0, 4) + barcode.slice(19, 24),
    barcode.slice(24, 34),
    barcode.slice(34),
  ];
  return blocks.map(block => block + calculateModulo10Digit(block)).join('') + barcode.slice(4, 19);
}

function hasValidGeneralCheckDigit(barcode: string): boolean {
  const otherDigits = barcode.slice(0, 4) + barcode.slice(5);
  return Number(barcode[4]) === calculateBankSlipModulo11Digit(otherDigits);
}

function getAmountCents(barcode: string): number | null {
  const amountCents = Number(barcode.slice(9, 19));
  return barcode[3] === BRL_CURRENCY_DIGIT && amountCents > 0 ? amountCents : null;
}

/** A factor names one date in every cycle. Returns the latest that is at most 5,500 days ahead. */
function getDueDate(barcode: string, referenceDate: IsoDate): IsoDate | null {
  const factor = Number(barcode.slice(5, 9));
  if (factor < MIN_FACTOR) {
    return null;
  }
  const maxDueDate = addDays(referenceDate, MAX_DAYS_UNTIL_DUE);
  return addDays(maxDueDate, -wrapToCycle(getDueDateFactor(maxDueDate) - factor));
}

function getDueDateFactor(dueDate: IsoDate): number {
  return MIN_FACTOR + wrapToCycle(getDaysBetween(FACTOR_RESTART_DATE, dueDate));
}

function wrapToCycle(dayCount: number): number {
  return ((dayCount % FACTOR_CYCLE_DAYS) + FACTOR_CYCLE_DAYS) % FACTOR_CYCLE_DAYS;
}
