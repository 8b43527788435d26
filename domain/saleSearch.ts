import { normalizePastedText } from './pastedText';

export const MAX_SEARCH_LENGTH = 140;

/** Up to seven digits of reais. A separator before three digits groups; any other is decimal. */
const AMOUNT_PATTERN = /^(?:R?\$ ?)?(\d{1,7}|\d{1,3}[., ]\d{3})(?:[.,](\d{0,2}))?$/i;
const LAST4_PATTERN = /^[•*. ]*(\d{4})$/;

/** The readings of a search text. A sale matches when any one of them does. */
export interface SaleSearch {
  words: string[];
  amountCents?: number;
  last4?: string;
}

function parseAmountCents(text: string): number | undefined {
  const [, reais, cents = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  return reais ? Number(reais.replace(/\D/g, '') + cents.padEnd(2, '0')) : undefined;
}

export function parseSaleSearch(searchText: string): SaleSearch {
  const text = normalizePastedText(searchText);
  return {
    words: text.split(' '),
    amountCents: parseAmountCents(text),
    last4: LAST4_PATTERN.exec(text)?.[1],
  };
}
