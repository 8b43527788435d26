import type { Bank } from '../../../services/api/schema.generated';

const BANK_CODE_LENGTH = 3;

function splitSearchTerms(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/**
 * Returns the banks whose code or name contains every word of `searchText`, ignoring accents and
 * letter case. The bank with exactly that code comes first, leading zeros aside.
 */
export function filterBanks(banks: Bank[], searchText: string): Bank[] {
  const terms = splitSearchTerms(searchText);
  const exactCode = terms.join('').padStart(BANK_CODE_LENGTH, '0');
  const matches = banks.filter(({ code, name }) => {
    const bankText = [code, ...splitSearchTerms(name)].join(' ');
    return terms.every(term => bankText.includes(term));
  });
  return [
    ...matches.filter(({ code }) => code === exactCode),
    ...matches.filter(({ code }) => code !== exactCode),
  ];
}
