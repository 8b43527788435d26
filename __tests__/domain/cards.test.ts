import {
  getCardBrand,
  getCardExpiryViolation,
  isValidCvv,
  normalizeCardExpiry,
} from '../../domain/cards';

describe('getCardBrand', () => {
  it.each([
    ['elo', 'elo'],
    ['american-express', 'amex'],
    ['diners-club', 'diners'],
    ['mir', null],
    [undefined, null],
  ])('maps %s to %s', (validatorType, expectedBrand) => {
    expect(getCardBrand(validatorType)).toBe(expectedBrand);
  });
});

describe('normalizeCardExpiry', () => {
  it.each(['03/29', '3/29', '0329', '032029', '03-2029', ' 03 / 29 '])(
    'reads %j as 03/29',
    text => {
      expect(normalizeCardExpiry(text)).toBe('03/29');
    },
  );

  it.each(['', '03/', '03/2', '129', '14/29', '0/29', '03/1929'])('returns null for %j', text => {
    expect(normalizeCardExpiry(text)).toBeNull();
  });
});

describe('getCardExpiryViolation', () => {
  it.each([
    [null, '06/28'],
    [null, '01/29'],
    [null, '12/48'],
    ['expired', '05/28'],
    ['expired', '11/27'],
    ['malformed', '01/49'],
    ['malformed', '06'],
  ])('returns %s for %s on 30 June 2028', (expectedViolation, text) => {
    expect(getCardExpiryViolation(text, '2028-06-30')).toBe(expectedViolation);
  });
});

describe('isValidCvv', () => {
  it.each(['042', '9876', ' 555 '])('accepts %j', text => {
    expect(isValidCvv(text)).toBe(true);
  });

  it.each(['', '98', '98765', '9x7', '-987'])('rejects %j', text => {
    expect(isValidCvv(text)).toBe(false);
  });
});
