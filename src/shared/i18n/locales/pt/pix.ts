import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pix: Translation<typeof en.pix> = {
  title: 'Pix',
  sendTitle: 'Enviar Pix',
  subtitle: 'Cai na hora, todos os dias',
  key: 'Chave Pix',
  keyOrCode: 'Chave Pix ou Pix Copia e Cola',
  keyPlaceholder: 'Para quem é o Pix?',
  keyHint: 'CPF, CNPJ, e-mail, celular ou chave aleatória',
  missingKey: 'Digite uma chave Pix ou cole um código.',
  qrCode: 'QR Code',
  receive: 'Receber',
  recents: 'Recentes',
  recentsFailed: 'Não foi possível carregar os recentes',
  confirmationNote: 'Você confere quem recebe antes de enviar.',
  chooseTitle: 'Escolha quem vai receber',
  chooseMessage: 'Esse número é chave de CPF e de celular.',
  keyTypes: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    email: 'E-mail',
    phone: 'Celular',
    random: 'Chave aleatória',
  },
  reviewTitle: 'Confirmar Pix',
  codeDescription: 'Descrição',
  scan: {
    title: 'Ler QR Code',
    hint: 'Aponte a câmera para o QR Code.',
    permissionMessage:
      'O Tilim usa a câmera para ler o QR Code. Você também pode digitar a chave ou colar o código.',
    manualEntry: 'Digitar ou colar',
  },
  return: {
    title: 'Devolver Pix',
    reviewAmount: 'Você vai devolver',
    payer: 'Quem fez o Pix',
  },
};
