export const STATUS_BY_TRANSFER_ERROR = {
  insufficient_balance: 422,
  already_paid: 409,
  invalid_pix_key: 422,
  recipient_not_found: 404,
  transfer_to_self: 422,
  lookup_expired: 422,
  amount_is_fixed: 422,
} as const;
