import { randomInt } from 'node:crypto';

const SUFFIX_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SUFFIX_LENGTH = 11;

/**
 * Returns the 32-character identifier of a Pix: `E`, the sender's 8-digit `institutionCode` (ISPB),
 * the UTC minute of `now` as `yyyyMMddHHmm`, and a random suffix.
 */
export function createEndToEndId(institutionCode: string, now: Date): string {
  if (!/^\d{8}$/.test(institutionCode)) {
    throw new RangeError(`institutionCode must have 8 digits, received "${institutionCode}"`);
  }
  const utcMinute = now.toISOString().slice(0, 16).replace(/\D/g, '');
  const suffix = Array.from({ length: SUFFIX_LENGTH }, () =>
    SUFFIX_ALPHABET.charAt(randomInt(SUFFIX_ALPHABET.length)),
  ).join('');
  return `E${institutionCode}${utcMinute}${suffix}`;
}

/** Returns the identifier of a Pix return, which has the same layout but starts with `D`. */
export function createPixReturnId(institutionCode: string, now: Date): string {
  return `D${createEndToEndId(institutionCode, now).slice(1)}`;
}
