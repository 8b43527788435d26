import type { Translation } from '../../Translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {
  branchAndNumber: 'Ag. {{branch}} · Conta {{number}}',
  available: 'Saldo disponível',
  blocked: 'Bloqueado',
  closingBalance: 'Saldo {{amount}}',
  empty: {
    title: 'Seu extrato está vazio',
    message: 'Os depósitos das vendas e as transferências aparecem aqui.',
  },
};
