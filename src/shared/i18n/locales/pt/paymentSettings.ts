import type { Translation } from '../../Translation';
import type * as en from '../en';

export const paymentSettings: Translation<typeof en.paymentSettings> = {
  title: 'Formas de pagamento',
  subtitle: 'As mudanças são salvas na hora',
  saveFailed: 'Sua mudança não foi salva',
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
    subtitle: 'Por forma e por parcelas',
    example: 'Em uma venda de {{amount}}',
    withoutCard: 'Boleto e Pix',
    withCard: 'Cartões',
    settlement: 'Você recebe tudo no próximo dia útil, mesmo parcelando.',
  },
};
