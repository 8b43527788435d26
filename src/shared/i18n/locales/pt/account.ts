import type { Translation } from '../../Translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {
  branchAndNumber: 'Ag. {{branch}} · Conta {{number}}',
  available: 'Saldo disponível',
  availableShort: 'Disponível',
  blocked: 'Bloqueado',
  closingBalance: 'Saldo {{amount}}',
  payBill: 'Pagar',
  export: 'Exportar CSV',
  fileNames: { statement: 'extrato-tilim-{{date}}', transfers: 'transferencias-tilim-{{date}}' },
  view: 'Lista',
  views: { statement: 'Extrato', transfers: 'Transferências' },
  direction: 'Entrada/saída',
  allDirections: 'Entradas e saídas',
  directions: { in: 'Entradas', out: 'Saídas' },
  category: 'Tipo',
  allCategories: 'Todos os tipos',
  categories: {
    pix: 'Pix',
    ted: 'TED',
    p2p: 'Entre contas Tilim',
    bill: 'Contas',
    sales: 'Vendas',
    fee: 'Taxas',
    pixReturn: 'Devoluções de Pix',
  },
  empty: {
    statement: {
      title: 'Seu extrato está vazio',
      message: 'Faça uma venda ou receba um Pix para ver o valor aqui.',
      action: 'Receber um Pix',
    },
    transfers: {
      title: 'Nenhuma transferência ainda',
      message: 'Seus Pix, TEDs e transferências Tilim aparecem aqui.',
      action: 'Fazer transferência',
    },
  },
  noMatch: {
    title: 'Nada encontrado',
    message: 'Tente um período maior ou tire um filtro.',
    action: 'Limpar filtros',
  },
};
