import { createFormatters } from '../../../src/shared/formatting/createFormatters';

const en = createFormatters('en');
const pt = createFormatters('pt');

describe('numbers', () => {
  it.each([
    [0, 'R$0.00', 'R$\u00a00,00'],
    [5, 'R$0.05', 'R$\u00a00,05'],
    [123_456, 'R$1,234.56', 'R$\u00a01.234,56'],
    [999_999_999, 'R$9,999,999.99', 'R$\u00a09.999.999,99'],
  ])('formats %i cents in both languages', (amountCents, expectedEnglish, expectedPortuguese) => {
    expect(en.formatMoney(amountCents)).toBe(expectedEnglish);
    expect(pt.formatMoney(amountCents)).toBe(expectedPortuguese);
  });

  it('rejects a fraction of a cent', () => {
    expect(() => en.formatMoney(10.5)).toThrow('hundredths must be an integer, received 10.5');
  });

  it.each([
    [1_250, '+\u00a0R$12.50'],
    [-1_250, '−\u00a0R$12.50'],
    [0, 'R$0.00'],
  ])('signs %i cents as %s', (amountCents, expected) => {
    expect(en.formatSignedMoney(amountCents)).toBe(expected);
  });

  it.each([
    [0, '0%'],
    [129, '1,29%'],
    [850, '8,5%'],
    [1_000, '10%'],
    [-1_205, '−12,05%'],
  ])('formats %i basis points as %s', (basisPoints, expected) => {
    expect(pt.formatRate(basisPoints)).toBe(expected);
  });
});

describe('dates', () => {
  it('shows an instant in São Paulo time', () => {
    expect(pt.formatDateTime('2027-02-01T00:30:00Z')).toBe('31 de janeiro de 2027, 21:30');
  });

  it('omits the period of an abbreviated weekday', () => {
    expect(pt.formatDate('2027-01-02', 'weekdayShort')).toBe('sáb');
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-06', 'January 6'],
    ['2026-12-30', 'December 30, 2026'],
  ])('names %s as %s late on 8 January in São Paulo', (date, expected) => {
    jest.setSystemTime(new Date('2027-01-09T01:00:00Z'));

    expect(en.formatRelativeDate(date)).toBe(expected);
  });
});

describe('identifiers', () => {
  it.each([
    ['52998224725', '529.982.247-25'],
    ['12ABC34501DE35', '12.ABC.345/01DE-35'],
    ['***.777.888-**', '***.777.888-**'],
  ])('formats the tax ID %s as %s', (taxId, expected) => {
    expect(en.formatTaxId(taxId)).toBe(expected);
  });

  it.each([
    ['+5511987654321', '(11) 98765-4321'],
    ['5532221234', '(55) 3222-1234'],
  ])('formats the phone %s as %s', (phone, expected) => {
    expect(en.formatPhone(phone)).toBe(expected);
  });
});
