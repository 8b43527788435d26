export const pin = {
  title: 'Transaction PIN',
  enterTitle: 'Enter your 6-digit PIN',
  progress: '{{filledCount}} of {{length}} digits entered',
  wrongPin_one: 'Wrong PIN. {{count}} attempt left.',
  wrongPin_other: 'Wrong PIN. {{count}} attempts left.',
  forgot: 'Forgot PIN',
  mismatch: "The PINs don't match. Start again.",
  privacyNote: 'Tilim never asks for your PIN by message.',
  replaceTitle: 'Create a new PIN',
  create: {
    title: 'Create your PIN',
    description: 'Choose 6 digits. They approve every payment that leaves your account.',
  },
  confirm: {
    title: 'Confirm your PIN',
    description: 'Enter the same 6 digits again, so we know you typed them correctly.',
  },
  locked: {
    title: 'PIN locked',
    message: 'After three wrong PINs, outgoing money is locked for 30 minutes. You can still sell.',
    retryIn: 'Try again in',
    dismiss: 'Got it',
  },
} as const;
