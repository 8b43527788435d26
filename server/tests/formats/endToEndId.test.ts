import { expect, it } from 'vitest';
import { createEndToEndId } from '../../src/formats/endToEndId';

const now = new Date('2027-03-01T01:05:59Z');

it('joins the institution code, the UTC minute and 11 random characters', () => {
  expect(createEndToEndId('01234567', now)).toMatch(/^E01234567202703010105[A-Za-z\d]{11}$/);
});

it('returns distinct identifiers within one minute', () => {
  const endToEndIds = Array.from({ length: 1_000 }, () => createEndToEndId('01234567', now));

  expect(new Set(endToEndIds).size).toBe(1_000);
});

it('throws for an institution code that is not 8 digits', () => {
  expect(() => createEndToEndId('077', now)).toThrow('institutionCode must have 8 digits');
});
