export const p2p = {
  title: 'Tilim account',
  subtitle: 'Arrives instantly, any day',
  heading: 'Who are you paying?',
  phoneOrTaxId: 'Phone, CPF or CNPJ',
  searchHint: 'For a phone, include the area code',
  missingSearchText: "Enter the recipient's phone, CPF or CNPJ.",
  search: 'Find account',
  chooseTitle: 'Choose the account',
  chooseMessage: 'More than one account has this number.',
  tradeName: 'Business',
  reviewTitle: 'Confirm transfer',
} as const;
