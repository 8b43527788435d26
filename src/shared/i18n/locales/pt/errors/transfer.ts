export const transferErrors = {
  insufficient_balance: 'Saldo insuficiente',
  already_paid: 'Este pagamento já foi feito.',
  invalid_pix_key: 'Esta chave Pix não é válida. Confira o que você digitou.',
  recipient_not_found: 'Não encontramos uma conta com esses dados.',
  transfer_to_self: 'Esta é a sua própria conta. Escolha outro destinatário.',
  lookup_expired: 'Já passou muito tempo. Volte e busque o destinatário de novo.',
  amount_is_fixed: 'O valor deste pagamento não pode ser alterado.',
};
