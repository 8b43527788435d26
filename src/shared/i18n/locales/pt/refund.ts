import type { Translation } from '../../Translation';
import type * as en from '../en';

export const refund: Translation<typeof en.refund> = {
  title: 'Estornar venda',
  subtitle: 'Confira antes de confirmar',
  buyerTotal: 'O cliente recebe de volta',
  net: 'Você deixa de receber',
  waivedFee: 'Taxa cancelada',
  warningTitle: 'O estorno não pode ser desfeito',
  warningMessage:
    'O valor todo volta pelo mesmo meio de pagamento. O prazo depende do banco do cliente.',
  submit: 'Estornar {{amount}}',
  summary: 'Estorno de {{amount}}',
  failedTitle: 'O estorno não foi feito',
  failedMessage:
    'Nada voltou para o cliente, e a venda continua valendo. Você pode tentar de novo até ela cair na sua conta.',
  returnPix: 'Devolver Pix',
  viewPixReturn: 'Ver devolução',
};
