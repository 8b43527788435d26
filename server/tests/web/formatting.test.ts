import { expect, it } from 'vitest';
import { formatDateTime, formatMoney } from '../../src/web/formatting';

it.each([
  [123_456, 'pt', 'R$\u00a01.234,56'],
  [123_456, 'en', 'R$1,234.56'],
  [999_999_999, 'pt', 'R$\u00a09.999.999,99'],
  [5, 'en', 'R$0.05'],
])('formats %i cents in %s as %s', (amountCents, language, expectedText) => {
  expect(formatMoney(amountCents, language)).toBe(expectedText);
});

it('formats an instant in the time of São Paulo', () => {
  expect(formatDateTime(new Date('2027-02-01T00:30Z'), 'pt')).toBe('31/01/2027, 21:30');
});
