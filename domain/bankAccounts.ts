import { normalizePastedText } from './pastedText';

export const ACCOUNT_TYPES = ['checking', 'savings', 'payment'] as const;

export const MAX_HOLDER_NAME_LENGTH = 140;
const BRANCH_LENGTH = 4;

function removeGrouping(text: string): string {
  return normalizePastedText(text).replace(/[ .]/g, '').toUpperCase();
}

/** Returns the 4 digits of a branch without its check digit, which a TED does not carry, or null. */
export function normalizeBranch(text: string): string | null {
  const digits = /^(\d{1,4})(?:-[\dA-Z])?$/.exec(removeGrouping(text))?.[1];
  return digits ? digits.padStart(BRANCH_LENGTH, '0') : null;
}

/** Returns `12345-X`, or null. The last character is the check digit, with or without a hyphen. */
export function normalizeAccountNumber(text: string): string | null {
  const match = /^(\d{1,19})-?([\dA-Z])$/.exec(removeGrouping(text));
  return match && `${match[1]}-${match[2]}`;
}
