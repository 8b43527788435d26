import { formatWithMask } from 'react-native-mask-input';
import {
  getCardNumberMask,
  getExpiryMask,
  parseCardNumber,
} from '../../../../../src/view/screens/charge/typedCard/cardInput';

function applyMask(text, mask) {
  return formatWithMask({ text, mask }).masked;
}

it.each([
  ['', null],
  ['411111', 'visa'],
  ['5555', 'mastercard'],
  ['37', 'amex'],
  ['401178', 'elo'],
  ['606282', 'hipercard'],
])('detects the brand of %j as %s', (text, expected) => {
  expect(parseCardNumber(text).brand).toBe(expected);
});

it('rejects a valid number of a brand that is not accepted', () => {
  expect(parseCardNumber('2200000000000004').isValid).toBe(false);
});

it('pads a partial number with bullets', () => {
  expect(parseCardNumber('37828').paddedNumber).toBe('3782 8••••• •••••');
});

it.each([
  ['5555555555554444', '5555 5555 5555 4444'],
  [' 5555-5555-5555-4444\n', '5555 5555 5555 4444'],
  ['\u202a5555\u00a05555.5555  4444', '5555 5555 5555 4444'],
  ['3782 8224 6310 005', '3782 822463 10005'],
  ['4111111111111111110', '4111 1111 1111 1111110'],
])('masks the pasted number %j as %s', (text, expected) => {
  expect(applyMask(text, getCardNumberMask)).toBe(expected);
});

describe.each([
  ['0329', '03/29'],
  ['329', '03/29'],
  ['1/29', '1/29'],
  ['12-29', '12/29'],
  ['03/2029', '03/2029'],
  ['122029', '12/2029'],
  [' 03 / 29 ', '03/29'],
  ['Validade: 03/2029', '03/2029'],
])('the expiry %j', (text, expected) => {
  it(`is pasted as ${expected}`, () => {
    expect(applyMask(text, getExpiryMask)).toBe(expected);
  });

  it(`is typed as ${expected}`, () => {
    const value = [...text].reduce((typed, key) => applyMask(typed + key, getExpiryMask), '');

    expect(value).toBe(expected);
  });
});
