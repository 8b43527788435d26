import { parseSaleSearch } from '../../domain/saleSearch';

it.each([
  ['900', 90_000],
  ['289,90', 28_990],
  ['289.9', 28_990],
  ['289,', 28_900],
  ['1.234', 123_400],
  ['R$\u00a01.234,56', 123_456],
  ['r$1,234.56', 123_456],
  ['\u200e1234,56\n', 123_456],
  ['1,2345', undefined],
  ['aro 29', undefined],
])('reads %j as the amount %s', (text, expectedCents) => {
  expect(parseSaleSearch(text).amountCents).toBe(expectedCents);
});

it.each([
  ['0042', '0042'],
  ['•••• 4444', '4444'],
  ['44445', undefined],
])('reads %j as the last four digits %s', (text, expectedDigits) => {
  expect(parseSaleSearch(text).last4).toBe(expectedDigits);
});
