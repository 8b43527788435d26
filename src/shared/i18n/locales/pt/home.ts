import type { Translation } from '../../Translation';
import type * as en from '../en';

export const home: Translation<typeof en.home> = {
  greeting: 'Olá, {{name}}',
  profile: 'Perfil',
  hideBalance: 'Ocultar saldo',
  showBalance: 'Mostrar saldo',
  grossToday: 'Vendas hoje',
  netToday: 'Líquido hoje',
  latestSales: 'Últimas vendas',
  seeAll: 'Ver todas',
  actions: {
    charge: 'Cobrar',
    pix: 'Pix',
  },
};
