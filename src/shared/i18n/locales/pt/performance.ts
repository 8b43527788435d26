import type { Translation } from '../../Translation';
import type * as en from '../en';

export const performance: Translation<typeof en.performance> = {
  noRecentSales: 'Nenhuma venda nos últimos 7 dias',
  emptyMessage: 'Faça uma cobrança para ver seus gráficos aqui.',
  grossSales: 'Vendas brutas',
  saleCount: 'Vendas pagas',
  thousands: '{{value}} mil',
  millions: '{{value}} mi',
  chartDay: '{{date}}: bruto {{gross}}, líquido {{net}}',
  saleUnit_one: 'venda',
  saleUnit_other: 'vendas',
};
