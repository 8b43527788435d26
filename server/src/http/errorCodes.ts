/** Every `code` that the API returns, for a request or for one of its fields. */
export const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  validation_failed: 422,
  invalid_value: 422,
  rate_limited: 429,
  internal_error: 500,
  processor_unavailable: 503,

  invalid_credentials: 401,
  merchant_not_active: 403,

  pin_not_set: 403,
  pin_already_set: 409,
  wrong_pin: 403,
  pin_locked: 423,

  idempotency_key_reused: 409,
  idempotency_key_canceled: 409,

  method_disabled: 422,
  amount_out_of_range: 422,
  installments_not_allowed: 422,
  installment_below_minimum: 422,
  net_not_positive: 422,
  buyer_total_changed: 409,
  invalid_card_number: 422,
  invalid_card_expiry: 422,
  invalid_card_cvv: 422,

  insufficient_balance: 422,
  already_paid: 409,
  invalid_pix_key: 422,
  recipient_not_found: 404,
  transfer_to_self: 422,
  lookup_expired: 422,
  amount_is_fixed: 422,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];
