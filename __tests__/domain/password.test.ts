import { getPasswordViolation } from '../../domain/password';

it.each([
  [7, 'password_too_short'],
  [8, null],
  [128, null],
  [129, 'password_too_long'],
])('a password of %i characters has the violation %s', (length, expectedViolation) => {
  expect(getPasswordViolation('a'.repeat(length))).toBe(expectedViolation);
});

it('counts a letter with a decomposed accent once', () => {
  expect(getPasswordViolation('a\u0301'.repeat(4))).toBe('password_too_short');
});
