import type { IsoDate } from '../../../domain/isoDate';
import { removeSeparators } from '../../../domain/pastedText';
import { bankSlipLayout } from './bankSlipCode';
import type { BillKind, BillLayout } from './billLayout';
import { hasKnownValueIdentifier, utilityBillLayout } from './utilityBillCode';

const BARCODE_LENGTH = 44;

const BLOCK_ERRORS = [
  'wrong_block_1_check_digit',
  'wrong_block_2_check_digit',
  'wrong_block_3_check_digit',
  'wrong_block_4_check_digit',
] as const;

type BillCodeError =
  | 'invalid_character'
  | 'wrong_length'
  | 'unknown_value_identifier'
  | (typeof BLOCK_ERRORS)[number]
  | 'wrong_general_check_digit';

export interface BillCode {
  kind: BillKind;
  barcode: string;
  digitableLine: string;
  /** The face value, without interest or discount. Null when the code holds no amount in reais. */
  amountCents: number | null;
  dueDate: IsoDate | null;
}

type BillCodeResult = ({ valid: true } & BillCode) | { valid: false; reason: BillCodeError };

/** Parses the scanned barcode or the digitable line of a bank slip, or of a utility or tax bill. */
export function parseBillCode(text: string, referenceDate: IsoDate): BillCodeResult {
  const digits = removeSeparators(text);
  const layout = digits.startsWith('8') ? utilityBillLayout : bankSlipLayout;
  const reason = findFormatError(digits, layout) ?? findBlockError(digits, layout);
  if (reason) {
    return { valid: false, reason };
  }
  const barcode = digits.length === BARCODE_LENGTH ? digits : layout.toBarcode(digits);
  if (!layout.hasValidGeneralCheckDigit(barcode)) {
    return { valid: false, reason: 'wrong_general_check_digit' };
  }
  return {
    valid: true,
    kind: layout.kind,
    barcode,
    digitableLine: layout.toDigitableLine(barcode),
    amountCents: layout.getAmountCents(barcode),
    dueDate: layout.getDueDate(barcode, referenceDate),
  };
}

function findFormatError(digits: string, layout: BillLayout): BillCodeError | null {
  if (/\D/.test(digits)) {
    return 'invalid_character';
  }
  if (digits.length !== BARCODE_LENGTH && digits.length !== layout.lineLength) {
    return 'wrong_length';
  }
  if (layout.kind === 'utility' && !hasKnownValueIdentifier(digits)) {
    return 'unknown_value_identifier';
  }
  return null;
}

function findBlockError(digits: string, layout: BillLayout): BillCodeError | null {
  if (digits.length === BARCODE_LENGTH) {
    return null;
  }
  const expectedLine = layout.toDigitableLine(layout.toBarcode(digits));
  const blockIndex = layout.blockCheckDigitIndexes.findIndex(
    digitIndex => digits[digitIndex] !== expectedLine[digitIndex],
  );
  return BLOCK_ERRORS[blockIndex] ?? null;
}
