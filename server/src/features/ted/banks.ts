import { getBanks } from '@brazilian-utils/brazilian-utils';

interface Bank {
  code: string;
  name: string;
  isPopular: boolean;
}

/** The Central Bank's list has legal names, in which "Nubank" or "Banrisul" cannot be found. */
const POPULAR_BANKS = [
  { code: '001', name: 'Banco do Brasil' },
  { code: '104', name: 'Caixa Econômica Federal' },
  { code: '237', name: 'Bradesco' },
  { code: '341', name: 'Itaú Unibanco' },
  { code: '033', name: 'Santander' },
  { code: '260', name: 'Nubank (Nu Pagamentos)' },
  { code: '077', name: 'Banco Inter' },
  { code: '336', name: 'C6 Bank' },
  { code: '323', name: 'Mercado Pago' },
  { code: '290', name: 'PagBank (PagSeguro)' },
  { code: '380', name: 'PicPay' },
  { code: '748', name: 'Sicredi' },
  { code: '756', name: 'Sicoob' },
  { code: '208', name: 'BTG Pactual' },
  { code: '041', name: 'Banrisul' },
];

/** The popular banks, then the others by code. */
export const BANKS: Bank[] = [
  ...POPULAR_BANKS.map(bank => ({ ...bank, isPopular: true })),
  ...getBanks()
    .filter(({ code }) => !POPULAR_BANKS.some(bank => bank.code === code))
    .map(({ code, name }) => ({ code, name, isPopular: false })),
];

export function findBank(code: string): Bank | undefined {
  return BANKS.find(bank => bank.code === code);
}
