import type { Translation } from '../../Translation';
import type * as en from '../en';

export const openCharge: Translation<typeof en.openCharge> = {
  title: 'Cobrança',
  validUntil: 'Válido até',
  dueDate: 'Vencimento',
  payer: 'Pagador',
  issuing:
    'O código está demorando mais que o normal. Assim que ficar pronto, ele aparece aqui e em Vendas.',
  shareFailed: 'Não foi possível enviar a cobrança. Tente de novo.',
  cancelTitle: 'Cancelar esta cobrança?',
  cancelMessage:
    'O cliente não vai mais conseguir pagar. Um pagamento que já estiver a caminho continua valendo.',
  keep: 'Manter cobrança',
  closedMessage: 'Se o cliente já pagou, avisamos assim que o dinheiro chegar.',
  refusedTitle: 'Não foi possível criar a cobrança',
  refusedMessage: 'Nada foi cobrado. Tente de novo ou escolha outra forma de pagamento.',
  chargeAgain: 'Cobrar de novo',
  viewMachineSale: 'Acompanhar na maquininha',
  link: {
    view: 'Ver link',
    copy: 'Copiar link',
    copied: 'Link copiado',
    share: 'Enviar link',
    cancel: 'Cancelar link',
    closedTitle: 'Este link não vale mais',
    message: '{{shop}} enviou uma cobrança de {{amount}}. Pague com cartão aqui:\n{{url}}',
  },
  slip: {
    view: 'Ver boleto',
    copy: 'Copiar linha digitável',
    copied: 'Linha digitável copiada',
    share: 'Enviar boleto',
    cancel: 'Cancelar boleto',
    closedTitle: 'Este boleto não vale mais',
    message:
      '{{shop}} enviou um boleto de {{amount}}, com vencimento em {{dueDate}}.\n\nLinha digitável:\n{{code}}\n\n{{url}}',
    asPdf: 'Como PDF',
    pdfDescription: 'Com código de barras, para imprimir',
    textDescription: 'A linha digitável e um link',
    fileName: 'tilim-boleto',
  },
  pix: {
    view: 'Mostrar QR Code',
    copy: 'Copiar Pix Copia e Cola',
    copied: 'Código Pix copiado',
    share: 'Enviar código Pix',
    cancel: 'Cancelar cobrança',
    closedTitle: 'Este código não vale mais',
    confirmation: 'Esta tela confirma o pagamento sozinha. Não confie em print de comprovante.',
  },
};
