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

/** Returns the address without its postal code. */
export function formatStreetAddress(address: Address): string {
  const { street, number, complement, district, city, state } = address;
  const locality = [city, state].filter(Boolean).join('/');
  return [street, number, complement, district, locality].filter(Boolean).join(', ');
}

export function formatAddress(address: Address): string {
  return `${formatStreetAddress(address)}, ${formatCep(address.postalCode)}`;
}
