import type { Translation } from '../../Translation';
import type * as en from '../en';

export const performance: Translation<typeof en.performance> = {
  intervalLabel: 'Agrupar vendas por',
  interval: { day: 'Dia', week: 'Semana', month: 'Mês' },
  comparison: {
    day: 'vs. 7 dias anteriores',
    week: 'vs. 6 semanas anteriores',
    month: 'vs. 12 meses anteriores',
  },
  noSalesInPeriod: 'Nenhuma venda neste período',
  emptyPeriodMessage: 'As vendas aprovadas e pagas aparecem nos gráficos.',
  emptyMessage: 'Faça uma cobrança para ver seus gráficos.',
  grossSales: 'Vendas brutas',
  averageTicket: 'Ticket médio',
  feesPaid: 'Taxas pagas',
  feesPassedOn: 'Taxas repassadas',
  thousands: '{{value}} mil',
  millions: '{{value}} mi',
  point: '{{name}}: {{sales}}, bruto {{gross}}, líquido {{net}}',
  showList: 'Ver em lista',
  listTitle: { day: 'Vendas por dia', week: 'Vendas por semana', month: 'Vendas por mês' },
  saleUnit_one: 'venda',
  saleUnit_other: 'vendas',
};
