import type { PixKeyType } from '../../services/api/schema.generated';

/** Punctuates a bare CPF or CNPJ. Any other text, such as a masked CPF, is returned unchanged. */
export function formatTaxId(taxId: string): string {
  return taxId
    .replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4')
    .replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
}

/** Punctuates a Brazilian number, with or without `+55`. Any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(?:\+55)?(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}

/** Formats a tax ID for a third party. A CPF is personal data, so only its middle is shown. */
export function formatPublicTaxId(taxId: string): string {
  return formatTaxId(taxId).replace(/^\d{3}(\.\d{3}\.\d{3}-)\d{2}$/, '***$1**');
}

export function formatPixKey({ type, value }: { type: PixKeyType; value: string }): string {
  if (type === 'phone') {
    return formatPhone(value);
  }
  return type === 'cpf' || type === 'cnpj' ? formatTaxId(value) : value;
}
