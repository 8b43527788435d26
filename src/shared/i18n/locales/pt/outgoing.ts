import type { Translation } from '../../Translation';
import type * as en from '../en';

export const outgoing: Translation<typeof en.outgoing> = {
  amount: 'Valor a enviar',
  enterAmount: 'Digite um valor',
  available: '{{amount}} disponível',
  reviewSubtitle: 'Confira antes de enviar',
  reviewAmount: 'Você vai enviar',
  when: 'Quando',
  now: 'Agora',
  description: 'Mensagem (opcional)',
  descriptionPlaceholder: 'Referente a quê?',
  confirm: 'Confirmar',
  summary: '{{amount}} para {{name}}',
};
