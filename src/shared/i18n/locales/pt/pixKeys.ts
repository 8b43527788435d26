import type { Translation } from '../../Translation';
import type * as en from '../en';

export const pixKeys: Translation<typeof en.pixKeys> = {
  title: 'Chaves Pix',
  emptyTitle: 'Crie sua primeira chave',
  emptyMessage: 'Com ela, você recebe de qualquer banco.',
  registered: 'Suas chaves',
  keyCount: '{{keyCount}} de {{maxKeyCount}}',
  copy: 'Copiar {{value}}',
  copied: 'Chave copiada',
  unconfirmed: 'Falta confirmar',
  enterCode: 'Digitar código',
  add: 'Cadastrar chave',
  newKey: 'Nova chave Pix',
  descriptions: {
    phone: 'Você recebe um código por SMS',
    email: 'Você recebe um código por e-mail',
    random: 'Não mostra dados de contato',
  },
  createTitles: {
    taxId: 'Usar seu {{taxType}} como chave?',
    random: 'Criar uma chave aleatória?',
  },
  visibilityNote: {
    CPF: 'Quem tiver a chave vê seu nome e parte do CPF.',
    CNPJ: 'Quem tiver a chave vê sua razão social e seu CNPJ.',
  },
  create: 'Criar chave',
  created: 'Chave criada',
  contactHeadings: {
    phone: 'Qual celular será sua chave?',
    email: 'Qual e-mail será sua chave?',
  },
  sendCode: 'Enviar código',
  confirmation: {
    heading: 'Digite o código',
    message: 'Enviamos 6 dígitos para\n{{value}}.',
    code: 'Código de confirmação',
    submit: 'Confirmar chave',
    resend: 'Enviar novo código',
    resent: 'Novo código enviado',
  },
  delete: {
    label: 'Excluir {{value}}',
    title: 'Excluir esta chave?',
    message: 'Você não receberá mais Pix por ela, nem pelos QR\u00a0Codes criados com ela.',
    confirm: 'Excluir chave',
  },
};
