import type { Language } from '../../http/language';

const en = {
  baseName: 'tilim-report',
  title: 'Monthly report',
  inProgress: 'month in progress',
  issuedAt: 'Issued',
  timeZone: 'Brasília time',
  sales: {
    title: 'Sales',
    note: 'Approved and paid sales, on the day of payment.',
    saleCount: 'Number of sales',
    averageTicket: 'Average ticket',
    gross: 'Gross',
    merchantFee: 'Fees paid by the shop',
    net: 'Net',
  },
  receivables: {
    title: 'Receivables',
    note: 'A refunded sale counts as paid in its month, and as a refund in the month of the refund.',
    opening: 'Opening receivables',
    buyerTotal: 'Paid by customers',
    fee: 'Fees',
    merchantFee: 'Paid by the shop',
    passedOnFee: 'Passed on to customers',
    waivedFee: 'Waived by refunds',
    refunded: 'Refunds before deposit (net)',
    settled: 'Deposited in the account (net)',
    closing: 'Closing receivables',
  },
  balance: {
    title: 'Account',
    note: "A deposit comes in at the customers' total, and its fees go out.",
    opening: 'Opening balance',
    moneyIn: 'Money in',
    moneyOut: 'Money out',
    closing: 'Closing balance',
  },
};

const pt: typeof en = {
  baseName: 'tilim-relatorio',
  title: 'Relatório mensal',
  inProgress: 'mês em andamento',
  issuedAt: 'Emitido em',
  timeZone: 'horário de Brasília',
  sales: {
    title: 'Vendas',
    note: 'Vendas aprovadas e pagas, no dia do pagamento.',
    saleCount: 'Número de vendas',
    averageTicket: 'Ticket médio',
    gross: 'Bruto',
    merchantFee: 'Taxas pagas pela loja',
    net: 'Líquido',
  },
  receivables: {
    title: 'A receber',
    note: 'Uma venda estornada conta como paga no seu mês, e como estorno no mês do estorno.',
    opening: 'A receber no início',
    buyerTotal: 'Pago pelos clientes',
    fee: 'Taxas',
    merchantFee: 'Pagas pela loja',
    passedOnFee: 'Repassadas aos clientes',
    waivedFee: 'Canceladas por estorno',
    refunded: 'Estornos antes do depósito (líquido)',
    settled: 'Depositado na conta (líquido)',
    closing: 'A receber no fim',
  },
  balance: {
    title: 'Conta',
    note: 'Um depósito entra pelo total dos clientes, e suas taxas saem.',
    opening: 'Saldo inicial',
    moneyIn: 'Entradas',
    moneyOut: 'Saídas',
    closing: 'Saldo final',
  },
};

export const REPORT_TEXTS: Record<Language, typeof en> = { en, pt };
