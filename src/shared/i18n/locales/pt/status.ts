import type { Translation } from '../../Translation';
import type * as en from '../en';

export const status: Translation<typeof en.status> = {
  title: 'Sua conta',
  reason: 'O que corrigir',
  draft: {
    title: 'Falta pouco',
    message: 'Seus dados estão salvos. Conclua o cadastro para começar a vender.',
    action: 'Concluir cadastro',
  },
  underReview: {
    title: 'Em análise',
    message: 'Estamos conferindo seus dados. Após a aprovação, você já pode vender.',
  },
  rejected: {
    title: 'Cadastro não aprovado',
    message: 'Seus dados estão salvos. É só corrigir e enviar de novo.',
    action: 'Corrigir e reenviar',
  },
  approved: {
    title: 'Conta aprovada!',
    message: 'Só falta criar sua senha de 6\u00a0dígitos.',
    action: 'Criar minha senha',
  },
  blocked: {
    title: 'Conta bloqueada',
    message:
      'Não é possível vender nem movimentar dinheiro durante o bloqueio. Seu saldo continua na conta.',
  },
  timeline: {
    sent: 'Cadastro enviado',
    review: 'Análise da equipe',
    current: 'Agora',
    next: 'Comece a vender',
  },
};
