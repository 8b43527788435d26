import cardValidator from 'card-validator';
import type { MaskArray } from 'react-native-mask-input';
import { getCardBrand, type CardBrand } from '../../../../../domain/cards';
import { normalizePastedText } from '../../../../../domain/pastedText';

const DIGIT = /\d/;
const USUAL_NUMBER_LENGTH = 16;
const DEFAULT_LAYOUT = { gaps: [4, 8, 12], lengths: [USUAL_NUMBER_LENGTH], code: { size: 3 } };

export const CVV_MASK: MaskArray = [DIGIT, DIGIT, DIGIT, DIGIT];

export interface ParsedCardNumber {
  /** Null until the first digits identify an accepted brand. */
  brand: CardBrand | null;
  /** True once the number has the length that is usual for its brand. */
  isComplete: boolean;
  isValid: boolean;
  mask: MaskArray;
  /** The grouped digits, with a bullet for each missing one. */
  paddedNumber: string;
  cvvLength: number;
}

function insertGaps<Item>(items: Item[], gaps: number[]): (Item | string)[] {
  return items.flatMap((item, index) => (gaps.includes(index) ? [' ', item] : [item]));
}

/** Accepts a partial number. */
export function parseCardNumber(text = ''): ParsedCardNumber {
  const digits = text.replace(/\D/g, '');
  const { card, isValid } = cardValidator.number(digits, { luhnValidateUnionPay: true });
  const brand = getCardBrand(card?.type);
  const { gaps, lengths, code } = card ?? DEFAULT_LAYOUT;
  const maxLength = Math.max(...lengths);
  const usualLength = Math.min(maxLength, USUAL_NUMBER_LENGTH);
  const paddedDigits = isValid ? digits : digits.padEnd(usualLength, '•');
  return {
    brand,
    isComplete: digits.length >= usualLength,
    isValid: isValid && brand !== null,
    mask: insertGaps(Array<RegExp>(maxLength).fill(DIGIT), gaps),
    paddedNumber: insertGaps(paddedDigits.split(''), gaps).join(''),
    cvvLength: code.size,
  };
}

export function getCardNumberMask(text?: string): MaskArray {
  return parseCardNumber(text).mask;
}

/** A fixed `MM/YY` mask would turn a pasted `3/29` into `32/9`, and `03/2029` into `03/20`. */
export function getExpiryMask(text = ''): MaskArray {
  const expiry = normalizePastedText(text).replace(/^\D+/, '');
  const hasFullYear = /^\d{1,2}\D*20/.test(expiry);
  const yearMask = Array<RegExp>(hasFullYear ? 4 : 2).fill(DIGIT);
  if (/^\d\D/.test(expiry)) {
    return [DIGIT, '/', ...yearMask];
  }
  return [/^[2-9]/.test(expiry) ? '0' : DIGIT, DIGIT, '/', ...yearMask];
}
