export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export type PasswordViolation = 'password_too_short' | 'password_too_long';

export function getPasswordViolation(password: string): PasswordViolation | null {
  if (password.length > MAX_PASSWORD_LENGTH) {
    return 'password_too_long';
  }
  return [...password.normalize()].length < MIN_PASSWORD_LENGTH ? 'password_too_short' : null;
}
