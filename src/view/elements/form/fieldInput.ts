import { formatWithMask } from 'react-native-mask-input';
import type { TaxType } from '../../../../domain/identity';
import {
  normalizeMobileNumber,
  normalizePastedText,
  normalizeTaxId,
} from '../../../../domain/pastedText';
import type { Language } from '../../../shared/i18n/language';

export const TAX_ID_PATTERNS = { CPF: '000.000.000-00', CNPJ: 'AA.AAA.AAA/AAAA-00' };

const CHARACTER_CLASSES: Record<string, RegExp> = { 0: /\d/, A: /[\dA-Z]/ };
const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const TYPED_DATE = /^(\d{2})\/(\d{2})\/(\d{4})$/;
const DATE_TEMPLATES = {
  en: { iso: '$3-$1-$2', typed: '$2/$3/$1' },
  pt: { iso: '$3-$2-$1', typed: '$3/$2/$1' },
};

/** In `pattern`, `0` is a digit and `A` is a digit or an upper-case letter. */
function applyMask(text: string, pattern: string): string {
  const mask = [...pattern].map(character => CHARACTER_CLASSES[character] ?? character);
  return formatWithMask({ text, mask }).masked;
}

/** Without `taxType`, the text is a CPF until it has a letter or a twelfth digit. */
export function formatTaxIdInput(text: string, taxType?: TaxType): string {
  const taxId = normalizeTaxId(text);
  const inferredType = /[A-Z]|\d{12}/.test(taxId) ? 'CNPJ' : 'CPF';
  return applyMask(taxId, TAX_ID_PATTERNS[taxType ?? inferredType]);
}

/** Leaves a number with a country code or trunk prefix unmasked until it is complete. */
export function formatPhoneInput(text: string): string {
  const number = normalizeMobileNumber(text) ?? text.replace(/[^\d+]/g, '');
  return /^[+0]|\d{12}/.test(number) ? number : applyMask(number, '(00) 00000-0000');
}

export function formatPostalCodeInput(text: string): string {
  return applyMask(text, '00000-000');
}

/** Returns the text that shows `value`, which `parseDateInput` produced. */
export function formatDateInput(value: string, language: Language): string {
  return value.replace(ISO_DATE, DATE_TEMPLATES[language].typed);
}

/** Returns an unvalidated `YYYY-MM-DD` once `text` is complete, and the masked text until then. */
export function parseDateInput(text: string, previousText: string, language: Language): string {
  const input = normalizePastedText(text);
  if (ISO_DATE.test(input)) {
    return input;
  }
  // Padding after a deletion would put back a digit in place of the deleted one.
  const isDeletion = input.length === previousText.length - 1;
  const paddedInput = isDeletion ? input : input.replace(/\b\d(?=[ ./-])/g, '0$&');
  return applyMask(paddedInput, '00/00/0000').replace(TYPED_DATE, DATE_TEMPLATES[language].iso);
}
