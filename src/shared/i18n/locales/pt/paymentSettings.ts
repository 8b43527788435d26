import type { Translation } from '../../Translation';
import type * as en from '../en';

export const paymentSettings: Translation<typeof en.paymentSettings> = {
  title: 'Formas de pagamento',
  subtitle: 'Tudo é salvo na hora',
  saveFailed: 'A alteração não foi salva',
  sections: {
    methods: 'Aparecem em Cobrar',
    defaults: 'Em toda cobrança',
    links: 'Taxas e maquininhas',
  },
  passThroughHint: 'Você pode mudar em cada venda',
  maxInstallments: 'Máximo de parcelas',
  maxInstallmentsHint: 'Vale para toda venda no crédito.',
  installmentLimit_one: 'Só à vista',
  installmentLimit_other: 'Em até {{count}}x',
  fees: {
    title: 'Tabela de taxas',
    subtitle: 'Débito, crédito, boleto e Pix',
    example: 'Em uma venda de {{amount}}',
    withoutCard: 'Boleto e Pix',
    withCard: 'Cartões',
    settlement: 'Você recebe tudo no próximo dia útil, mesmo parcelando.',
  },
};
