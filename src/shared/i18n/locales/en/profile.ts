export const profile = {
  title: 'Profile',
  legalName: { CPF: 'Full name', CNPJ: 'Legal name' },
  phone: 'Phone',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Tilim?',
  signOutMessage: 'Your balance and sales are removed from this phone until you sign in again.',
} as const;
