export const STATUS_BY_CHARGE_ERROR = {
  method_disabled: 422,
  amount_out_of_range: 422,
  installments_not_allowed: 422,
  installment_below_minimum: 422,
  net_not_positive: 422,
  buyer_total_changed: 409,
  invalid_card_number: 422,
  invalid_card_expiry: 422,
  invalid_card_cvv: 422,
} as const;
