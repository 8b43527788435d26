import { isValidPostalCode, isValidStateCode } from '../../domain/address';

it.each([
  ['88062-000', true],
  [' 01.310-100 ', true],
  ['88062-00', false],
  ['00000-000', false],
  ['88O62-000', false],
])('isValidPostalCode("%s") is %s', (text, isValid) => {
  expect(isValidPostalCode(text)).toBe(isValid);
});

it.each([
  ['SC', true],
  [' df ', true],
  ['XX', false],
  ['', false],
])('isValidStateCode("%s") is %s', (text, isValid) => {
  expect(isValidStateCode(text)).toBe(isValid);
});
