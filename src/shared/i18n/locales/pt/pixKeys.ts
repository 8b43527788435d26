import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pixKeys: Translation<typeof en.pixKeys> = {
  title: 'Minhas chaves',
  emptyTitle: 'Crie sua primeira chave',
  emptyMessage: 'Com uma chave Pix, você recebe de qualquer banco.',
  registered: 'Suas chaves',
  keyCount: '{{keyCount}} de {{maxKeyCount}}',
  copy: 'Copiar {{value}}',
  copied: 'Chave copiada',
  unconfirmed: 'Falta confirmar',
  enterCode: 'Digitar código',
  add: 'Cadastrar chave',
  newKey: 'Nova chave Pix',
  descriptions: {
    phone: 'Confirmado por SMS',
    email: 'Confirmado com um código',
    random: 'Sem expor celular ou e-mail',
  },
  createTitles: {
    taxId: 'Usar seu {{taxType}} como chave?',
    random: 'Criar uma chave aleatória?',
  },
  visibilityNote: 'Quem tiver a chave vê seu nome e seu CNPJ ou parte do seu CPF.',
  create: 'Criar chave',
  created: 'Chave criada',
  contactHeadings: {
    phone: 'Qual celular será sua chave?',
    email: 'Qual e-mail será sua chave?',
  },
  sendCode: 'Enviar código',
  confirmation: {
    heading: 'Digite o código',
    message: 'Enviamos 6 dígitos para {{value}}.',
    code: 'Código de confirmação',
    submit: 'Confirmar chave',
    resend: 'Enviar novo código',
    resent: 'Novo código enviado',
  },
  delete: {
    label: 'Excluir {{value}}',
    title: 'Excluir esta chave?',
    message: 'Você deixa de receber pela chave {{value}} e pelos QR Codes dela.',
    confirm: 'Excluir chave',
  },
};
