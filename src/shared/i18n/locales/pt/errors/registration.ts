export const registrationErrors = {
  merchant_not_active: 'Sua conta não pode vender nem movimentar dinheiro agora.',
};
