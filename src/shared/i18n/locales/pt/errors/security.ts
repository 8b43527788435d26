export const securityErrors = {
  invalid_credentials: 'E-mail ou senha incorretos.',
  pin_not_set: 'Crie sua senha de 6 dígitos primeiro.',
  pin_already_set: 'Esta conta já tem uma senha de 6 dígitos.',
  wrong_pin: 'Senha incorreta.',
  pin_locked: 'Três senhas incorretas. As saídas ficam bloqueadas por 30 minutos.',
  wrong_password: 'Senha incorreta.',
  deletion_refused: 'A conta não foi excluída: ainda há valores pendentes.',
};
