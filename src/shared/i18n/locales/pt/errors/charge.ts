export const chargeErrors = {
  method_disabled: 'Esta forma de pagamento está desativada.',
  amount_out_of_range: 'Cobre entre R$ 1,00 e R$ 50.000,00.',
  installments_not_allowed: 'Este número de parcelas não está disponível.',
  installment_below_minimum: 'Cada parcela precisa ser de pelo menos R$ 5,00.',
  net_not_positive: 'Este valor não cobre a taxa.',
  buyer_total_changed: 'A taxa mudou. Confira o novo total antes de cobrar.',
  invalid_card_number: 'Confira o número do cartão.',
  invalid_card_expiry: 'Confira a validade.',
  invalid_card_cvv: 'O código de segurança tem 3 ou 4 dígitos.',
};
