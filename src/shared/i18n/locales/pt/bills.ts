import type { Translation } from '../../Translation';
import type * as en from '../en';

export const bills: Translation<typeof en.bills> = {
  title: 'Pagar conta',
  subtitle: 'Boletos, contas e impostos',
  line: 'Linha digitável',
  linePlaceholder: 'Digite ou cole os números',
  lineHint: 'Os 47 ou 48 números acima do código de barras',
  lineProgress: '{{digitCount}} de {{expectedCount}} números',
  missingLine: 'Digite ou cole os números da conta.',
  confirmationNote: 'Você confere quem recebe antes de pagar.',
  scan: {
    title: 'Ler código de barras',
    description: 'Com a câmera do celular',
    hint: 'Vire o celular de lado e encaixe o código de barras inteiro na moldura.',
    permissionMessage:
      'O Tilim usa a câmera para ler o código de barras. Se preferir, digite os números.',
    manualEntry: 'Digitar o código',
  },
  amount: 'Valor a pagar',
  reviewTitle: 'Confirmar pagamento',
  reviewSubtitle: 'Confira antes de pagar',
  reviewAmount: 'Você vai pagar',
  dueDate: 'Vencimento',
  faceAmount: 'Valor original',
  interest: 'Juros e multa',
  discount: 'Desconto',
  overdueTitle: 'Esta conta está vencida',
  overdueMessage: 'O total já inclui os juros até hoje.',
};
