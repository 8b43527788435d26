import { appendAmountDigits, deleteAmountDigit } from '../../src/shared/amountInput';

it.each([
  [0, '0', 0],
  [0, '5', 5],
  [9, '00', 900],
  [99_999_999, '9', 999_999_999],
  [99_999_999, '00', 99_999_999],
])('turns %i cents and the key %s into %i cents', (amountCents, digits, expected) => {
  expect(appendAmountDigits(amountCents, digits)).toBe(expected);
});

it('deletes the last digit', () => {
  expect(deleteAmountDigit(12_349)).toBe(1_234);
});
