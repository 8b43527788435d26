import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pin: Translation<typeof en.pin> = {
  title: 'Senha de 6 dígitos',
  enterTitle: 'Digite sua senha de 6\u00a0dígitos',
  progress: '{{filledCount}} de {{length}} dígitos preenchidos',
  wrongPin_one: 'Senha incorreta. Resta {{count}} tentativa.',
  wrongPin_other: 'Senha incorreta. Restam {{count}} tentativas.',
  forgot: 'Esqueci minha senha',
  mismatch: 'As senhas não são iguais. Comece de novo.',
  privacyNote: 'O Tilim nunca pede sua senha por mensagem.',
  replaceTitle: 'Crie a nova senha',
  create: {
    title: 'Crie sua senha',
    description: 'Escolha 6 dígitos. Eles autorizam todo pagamento que sai da sua conta.',
  },
  confirm: {
    title: 'Confirme sua senha',
    description: 'Digite os mesmos 6 dígitos mais uma vez, para garantir que estão certos.',
  },
  locked: {
    title: 'Senha bloqueada',
    message:
      'Após três erros, pagamentos e transferências ficam bloqueados por 30 minutos. Você ainda pode vender.',
    retryIn: 'Tente de novo em',
    dismiss: 'Entendi',
  },
};
