import type { Translation } from '../../Translation';
import type * as en from '../en';

export const receivables: Translation<typeof en.receivables> = {
  title: 'A receber',
  amount: '{{amount}} a receber',
  none: 'Nada a receber',
  seePast: 'Ver depósitos anteriores',
  arrives: 'Cai {{when}}',
  partArrives: '{{amount}} cai {{when}}',
  when: { today: 'hoje', tomorrow: 'amanhã', onDate: 'na {{date}}', onShortDate: 'em {{date}}' },
  total: 'Ainda vai cair',
  schedule: 'Cartão, link e boleto caem às 6h do próximo dia útil. Pix cai na hora.',
  upcoming: 'Próximos depósitos',
  past: 'Depósitos anteriores',
  settlement: 'Depósito',
  upcomingSettlement: 'Depósito previsto',
  netOfSales: 'Valor líquido de {{sales}}',
  netOf: 'de {{amount}}',
  inStatement: 'No seu extrato',
  buyerTotal: 'Vendas',
  fees: 'Taxas',
  empty: {
    title: 'Nenhum depósito ainda',
    message: 'Cada depósito aparece aqui com a lista das vendas.',
  },
  cleared: {
    title: 'Nada mais para este dia',
    message: 'As vendas já foram depositadas ou estornadas.',
  },
};
