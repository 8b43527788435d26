import type { Translation } from '../../Translation';
import type * as en from '../en';

export const cardMachine: Translation<typeof en.cardMachine> = {
  title: 'Maquininhas',
  summary_one: '{{name}} · conectada',
  summary_other: '{{count}} maquininhas conectadas',
  unpairedSummary: 'Conecte a sua',
  salesNote: 'Vendas feitas direto na maquininha também aparecem em Vendas.',
  model: 'Modelo',
  serialNumber: 'Número de série',
  pairedAt: 'Conectada em',
  empty: {
    title: 'Nenhuma maquininha ainda',
    message: 'Conecte a sua para enviar cobranças sem digitar o valor duas vezes.',
  },
  pair: {
    title: 'Conectar maquininha',
    question: 'Digite o código da maquininha',
    instructions: 'Ligue a maquininha e conecte à internet. Ela mostra um código de 6 dígitos.',
    code: 'Código de conexão',
    invalidCode: 'Digite os 6 dígitos que aparecem na maquininha.',
    submit: 'Conectar',
    done: 'Maquininha conectada',
  },
  name: {
    label: 'Nome da maquininha',
    hint: 'Onde ela fica ou quem usa.',
    default_one: 'Balcão',
    default_other: 'Maquininha {{count}}',
    missing: 'Dê um nome à maquininha.',
    tooLong: 'Use até {{maxLength}} caracteres.',
    save: 'Salvar nome',
    saved: 'Nome salvo',
    discardTitle: 'Descartar este nome?',
    discardMessage: 'O nome que você digitou ainda não foi salvo.',
  },
  remove: {
    action: 'Remover maquininha',
    question: 'Remover {{name}}?',
    message:
      'Ela deixa de vender para a sua loja, e a cobrança que estiver nela é cancelada. As vendas já feitas continuam em Vendas.',
    confirm: 'Remover',
    done: 'Maquininha removida',
  },
  chooseQuestion: 'Enviar para qual maquininha?',
  sending: 'Enviando para a maquininha…',
  waiting: {
    title: 'Pague na maquininha',
    message: 'Enviada para {{name}}. Aproxime ou insira o cartão.',
  },
  cancel: {
    action: 'Cancelar cobrança',
    question: 'Cancelar esta cobrança?',
    message: 'Ela ainda está na maquininha, esperando o cartão.',
    keepWaiting: 'Continuar esperando',
  },
  canceled: 'Se a maquininha já tinha aprovado o cartão, a venda vale e aparece em Vendas.',
  expired: 'O tempo para passar o cartão acabou. Nada foi cobrado.',
};
