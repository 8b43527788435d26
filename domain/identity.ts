import { addMonths, type IsoDate } from './isoDate';
import { normalizePastedText } from './pastedText';

export type TaxType = 'CPF' | 'CNPJ';

export const DOCUMENT_KINDS = ['id_front', 'id_back', 'selfie'] as const;
export const MAX_LEGAL_NAME_LENGTH = 150;
export const MAX_TRADE_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;

const CPF_LENGTH = 11;
const ADULT_AGE_MONTHS = 18 * 12;
const WORD_OF_LETTERS = /^\p{L}+(?:['-]\p{L}+)*$/u;

export function getTaxType(normalizedTaxId: string): TaxType {
  return normalizedTaxId.length === CPF_LENGTH ? 'CPF' : 'CNPJ';
}

/** Returns `text` with composed accents, plain apostrophes and single spaces. */
export function normalizeName(text: string): string {
  return normalizePastedText(text.normalize()).replace(/[‘’ʼ´`]/g, "'");
}

/** A person's name has only words of letters. A company's needs two, and may have others. */
export function getLegalNameViolation(
  legalName: string,
  taxType: TaxType,
): 'invalid_person_name' | 'invalid_company_name' | null {
  const words = normalizeName(legalName).split(' ');
  if (taxType === 'CPF') {
    const isValid = words.length >= 2 && words.every(word => WORD_OF_LETTERS.test(word));
    return isValid ? null : 'invalid_person_name';
  }
  const letterWords = words.filter(word => WORD_OF_LETTERS.test(word.replace(/\.$/, '')));
  return letterWords.length >= 2 ? null : 'invalid_company_name';
}

/** Returns the inclusive range of a person's birth date or a company's opening date. */
export function getBirthOrOpeningDateRange(
  taxType: TaxType,
  today: IsoDate,
): { minimumDate: IsoDate; maximumDate: IsoDate } {
  return taxType === 'CPF'
    ? { minimumDate: '1900-01-01', maximumDate: addMonths(today, -ADULT_AGE_MONTHS) }
    : { minimumDate: '1800-01-01', maximumDate: today };
}

export function getBirthOrOpeningDateViolation(
  date: IsoDate,
  taxType: TaxType,
  today: IsoDate,
): 'invalid_date' | 'future_date' | 'underage' | null {
  const { minimumDate, maximumDate } = getBirthOrOpeningDateRange(taxType, today);
  if (date < minimumDate) {
    return 'invalid_date';
  }
  if (date > today) {
    return 'future_date';
  }
  return date > maximumDate ? 'underage' : null;
}
