import { formatWithMask } from 'react-native-mask-input';
import { findBillCode } from './findBillCode';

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
  const digits = findBillCode(text) ?? getDigits(text);
  const pattern = getPattern(digits).padEnd(MASK_LENGTH, '#');
  const mask = Array.from(pattern, character => (character === '#' ? /\d/ : character));
  return formatWithMask({ text: digits, mask }).masked;
}

/**
 * Breaks a formatted line after every `blocksPerRow` of its four blocks. Automatic wrapping would
 * break at a hyphen, before a block's check digit, and DM Sans has no non-breaking hyphen.
 */
export function wrapBillLine(line: string, blocksPerRow: number): string {
  let blockCount = 0;
  // A bank slip's lone check digit belongs to the last block.
  return line.replace(/(\S{2,}) /g, (_match, block: string) => {
    blockCount += 1;
    return block + (blockCount % blocksPerRow === 0 ? '\n' : ' ');
  });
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
