import type { ApiErrorCode } from '../../../../services/api/ApiError';

export const errors = {
  network_error: "We couldn't reach Tilim. Check your connection and try again.",
  timeout: 'Tilim took too long to answer. Try again.',
  malformed_request: "We couldn't read what was sent. Try again.",
  unauthorized: 'Your session has ended. Sign in again.',
  not_found: "We couldn't find this in your account.",
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Some details are not valid. Check them and try again.',
  invalid_value: 'Check this field.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong. Try again in a moment.',
  processor_unavailable: 'The payment network is not answering. Try again in a moment.',

  invalid_credentials: 'Wrong e-mail or password.',
  merchant_not_active: "Your account can't sell or move money right now.",

  pin_not_set: 'Create your PIN first.',
  pin_already_set: 'This account already has a PIN.',
  wrong_pin: 'Wrong PIN.',
  pin_locked: 'Three wrong PINs. Outgoing money is locked for 30 minutes.',

  idempotency_key_reused:
    'This payment was already sent with other details. Check your statement and sales.',
  idempotency_key_canceled: 'This payment was canceled. No money was moved.',

  method_disabled: 'This payment method is switched off.',
  amount_out_of_range: 'Charge between R$1.00 and R$50,000.00.',
  installments_not_allowed: "This number of installments isn't available.",
  installment_below_minimum: 'Each installment must be at least R$5.00.',
  net_not_positive: "This amount doesn't cover the fee.",
  buyer_total_changed: 'The fee has changed. Check the new total before you charge.',
  invalid_card_number: 'Check the card number.',
  invalid_card_expiry: 'Check the expiry date.',
  invalid_card_cvv: 'The security code has 3 or 4 digits.',

  insufficient_balance: 'Insufficient balance',
  already_paid: 'This has already been paid.',
  invalid_pix_key: "This isn't a valid Pix key. Check what you typed.",
  recipient_not_found: "We couldn't find an account with these details.",
  transfer_to_self: 'This is your own account. Choose another recipient.',
  lookup_expired: 'Too much time has passed. Go back and find the recipient again.',
  amount_is_fixed: "The amount of this payment can't be changed.",
} as const satisfies Record<ApiErrorCode, string>;
