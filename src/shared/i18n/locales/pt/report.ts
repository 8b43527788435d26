import type { Translation } from '../../Translation';
import type * as en from '../en';

export const report: Translation<typeof en.report> = {
  title: 'Relatório mensal',
  description: 'PDF e CSV para o contador',
  inProgress: 'Em andamento',
  closed: 'Fechado',
  openingReceivables: 'A receber no início',
  buyerTotal: 'Pago pelos clientes',
  merchantFee: 'Pagas por você',
  passedOnFee: 'Repassadas aos clientes',
  waivedFee: 'Canceladas por estorno',
  refunded: 'Estornos (líquido)',
  settled: 'Depositado (líquido)',
  closingReceivables: 'A receber no fim',
  openingBalance: 'Saldo inicial',
  moneyIn: 'Entradas',
  moneyOut: 'Saídas',
  closingBalance: 'Saldo final',
  sharePdf: 'Enviar relatório (PDF)',
  shareCsv: 'Enviar vendas do mês (CSV)',
  fileName: 'tilim-relatorio',
  shareFailed: 'Não foi possível enviar o arquivo. Tente de novo.',
};
