export const pix = {
  title: 'Send Pix',
  subtitle: 'Arrives in seconds, any day',
  heading: 'Who are you paying?',
  key: 'Pix key',
  qrCode: 'QR code',
  keyHint: 'CPF, CNPJ, e-mail, phone or random key',
  missingKey: 'Enter a Pix key.',
  confirmationNote: "You'll see the recipient's name before you send.",
  chooseTitle: 'Choose the recipient',
  chooseMessage: 'These digits are both a CPF key and a phone key.',
  keyTypes: { cpf: 'CPF', cnpj: 'CNPJ', email: 'E-mail', phone: 'Phone', random: 'Random key' },
  reviewTitle: 'Confirm Pix',
} as const;
