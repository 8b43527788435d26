import { filterBanks } from '../../../../src/view/screens/ted/filterBanks';

const BANKS = [
  { code: '341', name: 'Itaú Unibanco', isPopular: true },
  { code: '104', name: 'Caixa Econômica Federal', isPopular: true },
  { code: '001', name: 'Banco do Brasil', isPopular: true },
];

it.each([
  ['', ['341', '104', '001']],
  ['itau', ['341']],
  [' ITAÚ ', ['341']],
  ['federal economica', ['104']],
  ['104', ['104']],
  ['341 - Itaú', ['341']],
  ['1', ['001', '341', '104']],
  ['xyz', []],
])('narrows the banks by "%s" to %j', (searchText, expectedCodes) => {
  expect(filterBanks(BANKS, searchText).map(bank => bank.code)).toEqual(expectedCodes);
});
