import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pix: Translation<typeof en.pix> = {
  title: 'Enviar Pix',
  subtitle: 'Chega em segundos, todo dia',
  heading: 'Para quem é o Pix?',
  key: 'Chave Pix',
  qrCode: 'QR Code',
  keyHint: 'CPF, CNPJ, e-mail, celular ou chave aleatória',
  missingKey: 'Digite uma chave Pix.',
  confirmationNote: 'Você confere quem recebe antes de enviar.',
  chooseTitle: 'Escolha quem vai receber',
  chooseMessage: 'Estes números são uma chave de CPF e também de celular.',
  keyTypes: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    email: 'E-mail',
    phone: 'Celular',
    random: 'Chave aleatória',
  },
  reviewTitle: 'Confirmar Pix',
};
