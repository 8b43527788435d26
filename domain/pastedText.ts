// Soft hyphen, zero-width characters, bidirectional marks and the byte order mark. Contact lists,
// chat apps and PDF viewers add them to copied text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Before a pictograph, a zero-width joiner is part of an emoji.
const STRAY_JOINERS = /\u200d(?![\u2190-\u2bff\ud83c-\ud83e])/g;
const TAX_ID_LABEL = /^(cpf\/cnpj|cpf|cnpj)[: ]+/i;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(STRAY_JOINERS, '');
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

/** Returns an unvalidated CPF or CNPJ in upper case, without its mask or a label like `CPF: `. */
export function normalizeTaxId(text: string): string {
  return removeSeparators(normalizePastedText(text).replace(TAX_ID_LABEL, '')).toUpperCase();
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
