export const welcome = {
  headline: 'Sell your way.',
  headlineAccent: 'Get paid in one place.',
  description: 'Cards, Pix, links and bank slips, with a digital account for your business.',
  register: 'Open my account',
  signIn: 'Sign in',
  artworkTitle: 'Sale approved',
  artworkSubtitle: 'Just now',
} as const;
