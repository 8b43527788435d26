import type { Translation } from '../../Translation';
import type * as en from '../en';

export const tabs: Translation<typeof en.tabs> = {
  home: 'Início',
  sales: 'Vendas',
  performance: 'Desempenho',
  account: 'Conta',
  updateFailed: 'Não foi possível atualizar',
};
