import { listCandidateIds } from '../../../src/services/emv/applications';
import { formatHex, parseHex } from '../../../src/services/emv/bytes';

const VISA = '6109 4F07 A0000000031010';
const MAESTRO = '6109 4F07 A0000000043060';
const AMEX = '6108 4F06 A00000002501';
const BRAZILIAN_MASTERCARD = '610C 4F0A A0000000041010D07613 610C 4F0A A0000000041010D07612';

const listIds = (directory, funding) =>
  listCandidateIds(parseHex(directory), funding).map(formatHex);

it.each([
  ['credit', 'A0000000041010D07613'],
  ['debit', 'A0000000041010D07612'],
])('finds the %s application of a Brazilian Mastercard', (funding, expectedId) => {
  expect(listIds(BRAZILIAN_MASTERCARD, funding)).toEqual([expectedId]);
});

it('orders by the low four bits of the priority, with no priority last', () => {
  const directory = `${VISA} 610C 4F07 A0000000041010 870102 610C 4F07 A0000004941010 870181`;

  expect(listIds(directory, 'credit')).toEqual([
    'A0000004941010',
    'A0000000041010',
    'A0000000031010',
  ]);
});

it.each([
  ['unsupported_card', AMEX, 'credit'],
  ['unsupported_card', '', 'credit'],
  ['debit_unavailable', VISA, 'debit'],
  ['credit_unavailable', `${AMEX} ${MAESTRO}`, 'credit'],
])('reports %s for the directory "%s"', (code, directory, funding) => {
  expect(() => listIds(directory, funding)).toThrow(expect.objectContaining({ code }));
});
