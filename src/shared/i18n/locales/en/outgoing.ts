export const outgoing = {
  amount: 'Amount to send',
  enterAmount: 'Enter an amount',
  available: '{{amount}} available',
  reviewSubtitle: 'Check before you send',
  reviewAmount: "You're sending",
  when: 'When',
  now: 'Now',
  description: 'Message (optional)',
  descriptionPlaceholder: 'What is it for?',
  confirm: 'Confirm',
  summary: '{{amount}} to {{name}}',
  scanner: {
    checking: 'Checking the code…',
    rescan: 'Scan again',
    failedMessage: 'Try again, or type the code.',
  },
  transfer: {
    title: 'Transfer',
    heading: 'How do you want to transfer?',
    descriptions: {
      pix: 'To any bank, in seconds',
      p2p: 'By phone, CPF or CNPJ',
      ted: 'By bank details, on business days',
    },
  },
} as const;
