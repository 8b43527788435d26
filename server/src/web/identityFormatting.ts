import { formatCep } from '@brazilian-utils/brazilian-utils';
import type { Address } from '../features/merchants/schemas';
import { parseTaxId } from '../formats/taxId';

export function formatTaxId(taxId: string): string {
  const result = parseTaxId(taxId);
  return result.valid ? result.formatted : taxId;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+55(\d{2})(\d{5})(\d{4})$/, '($1) $2-$3');
}

export function formatAddress(address: Address): string {
  const { street, number, complement, district, city, state, postalCode } = address;
  return [street, number, complement, district, `${city}/${state}`, formatCep(postalCode)]
    .filter(Boolean)
    .join(', ');
}

/** Returns the first letters of the first and the last word. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name.match(/(?<=^|\s)[\p{L}\d]/gu) ?? [];
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
