export const paymentSettings = {
  title: 'Payment methods',
  subtitle: 'Changes are saved as you go',
  saveFailed: "Your change wasn't saved",
  sections: { methods: 'Shown on Charge', defaults: 'On every charge', links: 'Fees and machines' },
  passThroughHint: 'You can change it on each sale',
  maxInstallments: 'Maximum installments',
  maxInstallmentsHint: 'For every credit card sale.',
  installmentLimit_one: 'Single payment only',
  installmentLimit_other: 'Up to {{count}}x',
  fees: {
    title: 'Fee table',
    subtitle: 'By method and installments',
    example: 'On a {{amount}} sale',
    withoutCard: 'Bank slip and Pix',
    withCard: 'Cards',
    settlement: 'You receive it all on the next business day, even in installments.',
  },
} as const;
