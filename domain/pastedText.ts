// Soft hyphen, zero-width characters, bidirectional marks and the byte order mark. Contact lists,
// chat apps and PDF viewers add them to copied text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns `text` as it would have been typed: trimmed, with plain hyphens and single spaces. */
export function normalizePastedText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Removes the spaces, dots, slashes and hyphens of a mask. Any other character stays, so that
 * validation rejects a mistyped one instead of skipping it.
 */
export function removeSeparators(text: string): string {
  return normalizePastedText(text).replace(/[ ./-]/g, '');
}

/** Returns an unvalidated CPF or CNPJ without its mask and in upper case. */
export function normalizeTaxId(text: string): string {
  return removeSeparators(text).toUpperCase();
}

/**
 * Returns the unvalidated area code and the 9 digits of a mobile number, without mask, country code
 * or trunk prefix, or null when `text` has another shape. 55 is also an area code, so the length
 * decides whether a leading 55 is the country code.
 */
export function normalizeMobileNumber(text: string): string | null {
  const compactText = removeSeparators(text).replace(/[()]/g, '');
  return /^(?:(?:\+|00)?55)?0?(\d{2}9\d{8})$/.exec(compactText)?.[1] ?? null;
}
