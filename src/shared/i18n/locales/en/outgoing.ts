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
} as const;
