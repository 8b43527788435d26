import { normalizePastedText } from '../../../../domain/pastedText';

/** The digit counts of the printed groups of a bank slip's line, a utility bill's and a barcode. */
const GROUP_LENGTHS = [[5, 5, 5, 6, 5, 6, 1, 14], [11, 1, 11, 1, 11, 1, 11, 1], [44]];
const BILL_CODE_LENGTHS = [44, 47, 48];

const PRINTED_CODE_PATTERNS = GROUP_LENGTHS.map(lengths => {
  const groups = lengths.map(length => `\\d{${length}}`).join('[ .-]*');
  return new RegExp(`(?:^|\\D)${groups}(?!-?\\d)`);
});

/**
 * Returns the digits of the bill code in a pasted message. An amount or a date can be one space away
 * from the code, so the printed groups are tried before any run of digits that has a code's length.
 */
export function findBillCode(message: string): string | undefined {
  const text = normalizePastedText(message);
  const printedCodes = PRINTED_CODE_PATTERNS.flatMap(pattern => pattern.exec(text) ?? []);
  const digitRuns = text.match(/\d[\d .-]*/g) ?? [];
  return [...printedCodes, ...digitRuns]
    .map(candidate => candidate.replace(/\D/g, ''))
    .find(digits => BILL_CODE_LENGTHS.includes(digits.length));
}
