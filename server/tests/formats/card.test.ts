import fc from 'fast-check';
import { expect, it } from 'vitest';
import { validateCard } from '../../src/formats/card';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraries';

const REFERENCE_DATE = '2028-06-30';
const card = { number: '4242424242424242', expiry: '09/31', cvv: '321' };

it('returns the normalized fields of a pasted card', () => {
  const pastedCard = { number: '4242\u00a04242-4242.4242\n', expiry: '9/2031', cvv: ' 321' };

  expect(validateCard(pastedCard, REFERENCE_DATE)).toEqual({
    number: '4242424242424242',
    expiry: '09/31',
    cvv: '321',
    brand: 'visa',
    last4: '4242',
    cvvLength: 3,
    numberValid: true,
    expiryValid: true,
    cvvValid: true,
  });
});

it.each([
  ['Elo inside the Visa range', '4389351234567899', 'elo'],
  ['Elo inside the Discover range', '6504851234567893', 'elo'],
  ['a Mastercard that starts with 2', '2223003123456783', 'mastercard'],
  ['Hipercard', '6062829876543210', 'hipercard'],
  ['American Express', '371449635398431', 'amex'],
])('detects %s', (_description, number, brand) => {
  expect(validateCard({ ...card, number }, REFERENCE_DATE)).toMatchObject({ brand });
});

it.each([
  ['fails the Luhn check', '4242424242424241'],
  ['is UnionPay and fails the Luhn check', '6200000000000014'],
  ['is too short for its brand', '42424242424242'],
  ['belongs to a brand that is not accepted', '2200123456789019'],
])('rejects a number that %s', (_description, number) => {
  expect(validateCard({ ...card, number }, REFERENCE_DATE).numberValid).toBe(false);
});

it('rejects an expiry before the month of referenceDate', () => {
  expect(validateCard({ ...card, expiry: '05/28' }, REFERENCE_DATE).expiryValid).toBe(false);
});

it('rejects a CVV of five digits', () => {
  expect(validateCard({ ...card, cvv: '32109' }, REFERENCE_DATE).cvvValid).toBe(false);
});

it('rejects arbitrary text without throwing', () => {
  const cards = fc.record({ number: arbitraryText, expiry: arbitraryText, cvv: arbitraryText });
  const property = fc.property(cards, arbitraryCard => {
    expect(validateCard(arbitraryCard, REFERENCE_DATE).numberValid).toBe(false);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
