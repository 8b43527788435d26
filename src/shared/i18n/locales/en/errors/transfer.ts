export const transferErrors = {
  insufficient_balance: 'Insufficient balance',
  already_paid: 'This has already been paid.',
  invalid_pix_key: "This isn't a valid Pix key. Check what you typed.",
  recipient_not_found: "We couldn't find an account with these details.",
  transfer_to_self: 'This is your own account. Choose another recipient.',
  lookup_expired: 'Too much time has passed. Go back and find the recipient again.',
  amount_is_fixed: "The amount of this payment can't be changed.",
} as const;
