export const refund = {
  title: 'Refund sale',
  subtitle: 'Check before you confirm',
  buyerTotal: 'The customer gets back',
  net: 'You will no longer receive',
  waivedFee: 'Fee waived',
  warningTitle: "A refund can't be undone",
  warningMessage:
    "The whole amount goes back the way it was paid. When it shows up depends on the customer's bank.",
  submit: 'Refund {{amount}}',
  summary: 'Refund of {{amount}}',
  failedTitle: "The refund didn't go through",
  failedMessage:
    'Nothing went back to the customer, and the sale still stands. You can try again until it is deposited in your account.',
  returnPix: 'Return Pix',
  viewPixReturn: 'View return',
} as const;
