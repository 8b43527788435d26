export const p2p = {
  title: 'Tilim account',
  subtitle: 'Arrives instantly, any day',
  heading: 'Who are you paying?',
  phoneOrTaxId: 'Phone, CPF or CNPJ',
  searchHint: 'The whole number, with the area code for a phone',
  missingSearchText: "Enter the recipient's phone, CPF or CNPJ.",
  search: 'Find account',
  chooseAccount: 'Choose the account',
  tradeName: 'Business',
  reviewTitle: 'Confirm transfer',
} as const;
