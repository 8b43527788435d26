export const chargeErrors = {
  method_disabled: 'This payment method is switched off.',
  amount_out_of_range: 'Charge between R$1.00 and R$50,000.00.',
  installments_not_allowed: "This number of installments isn't available.",
  installment_below_minimum: 'Each installment must be at least R$5.00.',
  net_not_positive: "This amount doesn't cover the fee.",
  buyer_total_changed: 'The fee has changed. Check the new total before you charge.',
  invalid_card_number: 'Check the card number.',
  invalid_card_expiry: 'Check the expiry date.',
  invalid_card_cvv: 'The security code has 3 or 4 digits.',
} as const;
