export const securityErrors = {
  invalid_credentials: 'E-mail ou senha incorretos.',
  pin_not_set: 'Crie sua senha de 6 dígitos primeiro.',
  pin_already_set: 'Esta conta já tem uma senha de 6 dígitos.',
  wrong_pin: 'Senha incorreta.',
  pin_locked:
    'Três senhas incorretas. Pagamentos e transferências ficam bloqueados por 30 minutos.',
  wrong_password: 'Senha incorreta.',
  change_unconfirmed: 'Sem resposta. A senha nova pode já estar valendo. Tente de novo.',
  deletion_refused: 'A situação da conta mudou, e ela não foi excluída.',
};
