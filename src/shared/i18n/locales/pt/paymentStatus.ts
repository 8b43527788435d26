import type { Translation } from '../../Translation';
import type * as en from '../en';

export const paymentStatus: Translation<typeof en.paymentStatus> = {
  title: 'Verificando…',
  canceledTitle: 'Pagamento cancelado',
  resend: 'Enviar de novo',
  cancel: 'Cancelar esta tentativa',
  messages: {
    checking: 'Estamos confirmando este pagamento. Não faça outro.',
    processing: 'Está demorando mais que o normal. Não repita o pagamento: o resultado sai aqui.',
    unreachable:
      'Ainda não conseguimos confirmar este pagamento. Não faça outro: vamos verificar quando a conexão voltar.',
    notFound:
      'Ainda não localizamos este pagamento. Cancele ou envie de novo, sem risco de duplicar.',
    canceled: 'Este pagamento não será processado. Nenhum valor foi movimentado.',
  },
};
