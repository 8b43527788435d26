import { formatCnpj, formatCpf, isValidCnpj, isValidCpf } from '@brazilian-utils/brazilian-utils';
import type { TaxType } from '../../../domain/identity';
import { normalizeTaxId } from '../../../domain/pastedText';

type TaxIdResult =
  { valid: true; taxType: TaxType; normalized: string; formatted: string } | { valid: false };

const ALPHANUMERIC_CNPJ = { version: 2 } as const;

export function parseTaxId(text: string): TaxIdResult {
  const normalized = normalizeTaxId(text);
  if (isValidCpf(normalized)) {
    return { valid: true, taxType: 'CPF', normalized, formatted: formatCpf(normalized) };
  }
  if (isValidCnpj(normalized, ALPHANUMERIC_CNPJ)) {
    const formatted = formatCnpj(normalized, ALPHANUMERIC_CNPJ);
    return { valid: true, taxType: 'CNPJ', normalized, formatted };
  }
  return { valid: false };
}

/** A CPF is personal data and shows as `***.777.888-**`. A CNPJ is public and shows whole. */
export function maskTaxId(normalizedTaxId: string): string {
  return normalizedTaxId.length === 11
    ? formatCpf(normalizedTaxId, { obfuscate: true })
    : formatCnpj(normalizedTaxId, ALPHANUMERIC_CNPJ);
}
