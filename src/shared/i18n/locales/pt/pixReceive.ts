import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pixReceive: Translation<typeof en.pixReceive> = {
  title: 'Receber Pix',
  amount: 'Valor a receber',
  createCode: 'Criar QR Code',
  createOpenCode: 'Continuar sem valor',
  chooseKey: 'Receber em qual chave?',
  waiting: 'Aguardando pagamento',
  openAmount: 'Valor livre',
  openAmountHint: 'Quem paga digita o valor.',
  fixedAmountHint: 'É só ler com o app do banco.',
  copy: 'Copiar código Pix',
  copied: 'Código Pix copiado',
  share: 'Enviar código',
  shareFailed: 'Não foi possível enviar. Copie o código.',
  missingKey: {
    title: 'Crie uma chave para receber',
    message: 'A chave aleatória fica pronta na hora e não revela seu celular nem seu e-mail.',
    createRandom: 'Criar chave aleatória',
    chooseType: 'Usar outro tipo de chave',
  },
};
