import { formatWithMask } from 'react-native-mask-input';

const BANK_SLIP_PATTERN = '#####.##### #####.###### #####.###### # ##############';
const UTILITY_BILL_PATTERN = '###########-# ###########-# ###########-# ###########-#';
// Longer than either pattern, so that inserting a digit into a full line does not drop the last one.
const MASK_LENGTH = 80;

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function getPattern(text: string): string {
  return getDigits(text).startsWith('8') ? UTILITY_BILL_PATTERN : BANK_SLIP_PATTERN;
}

/** Groups the digits as the bill prints them. A first digit of 8 marks a utility or tax bill. */
export function formatBillLine(text: string): string {
  const pattern = getPattern(text).padEnd(MASK_LENGTH, '#');
  const mask = Array.from(pattern, character => (character === '#' ? /\d/ : character));
  return formatWithMask({ text: getDigits(text), mask }).masked;
}

export function countBillLineDigits(text: string): { digitCount: number; expectedCount: number } {
  return {
    digitCount: getDigits(text).length,
    expectedCount: getPattern(text).replace(/[^#]/g, '').length,
  };
}

export function isBillLineComplete(text: string): boolean {
  const { digitCount, expectedCount } = countBillLineDigits(text);
  return digitCount === expectedCount;
}
