import type { Translation } from '../../Translation';
import type * as en from '../en';

export const status: Translation<typeof en.status> = {
  title: 'Sua conta',
  underReview: {
    title: 'Em análise',
    message: 'Estamos conferindo seus dados. Você poderá vender assim que forem aprovados.',
  },
  rejected: {
    title: 'Cadastro não aprovado',
    message: 'Motivo: {{reason}}',
  },
  blocked: {
    title: 'Conta bloqueada',
    message: 'Não é possível vender nem movimentar dinheiro enquanto a conta estiver bloqueada.',
  },
};
