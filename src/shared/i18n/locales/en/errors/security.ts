export const securityErrors = {
  invalid_credentials: 'Wrong e-mail or password.',
  pin_not_set: 'Create your PIN first.',
  pin_already_set: 'This account already has a PIN.',
  wrong_pin: 'Wrong PIN.',
  pin_locked: 'Three wrong PINs. Outgoing money is locked for 30 minutes.',
  wrong_password: 'Wrong password.',
  change_unconfirmed: 'No answer from Tilim. The new one may already be saved. Try again.',
  deletion_refused: 'The account has just changed, so it was not deleted.',
} as const;
