import type { Translation } from '../../Translation';
import type * as en from '../en';

export const signIn: Translation<typeof en.signIn> = {
  title: 'Entrar',
  heading: 'Que bom ver você',
  description: 'Use o e-mail da sua conta Tilim.',
  email: 'E-mail',
  password: 'Senha',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  invalidEmail: 'Digite um e-mail como nome@exemplo.com.',
  missingPassword: 'Digite sua senha.',
  forgotPassword: 'Esqueci minha senha',
  submit: 'Entrar',
};
