import type { Translation } from '../../Translation';
import type * as en from '../en';

export const outgoing: Translation<typeof en.outgoing> = {
  amount: 'Valor a enviar',
  enterAmount: 'Digite um valor',
  available: 'Disponível: {{amount}}',
  reviewSubtitle: 'Confira antes de enviar',
  reviewAmount: 'Você vai enviar',
  when: 'Quando',
  now: 'Agora',
  description: 'Mensagem (opcional)',
  descriptionPlaceholder: 'Ex.: aluguel',
  confirm: 'Confirmar',
  summary: '{{amount}} para {{name}}',
  scanner: {
    checking: 'Consultando o código…',
    rescan: 'Ler de novo',
    failedMessage: 'Tente de novo ou digite o código.',
  },
  transfer: {
    title: 'Transferir',
    heading: 'Como você quer transferir?',
    descriptions: {
      pix: 'Para qualquer banco, na hora',
      p2p: 'Por celular, CPF ou CNPJ',
      ted: 'Por agência e conta, em dias úteis',
    },
  },
};
