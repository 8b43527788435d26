import type { Translation } from '../../Translation';
import type * as en from '../en';

export const welcome: Translation<typeof en.welcome> = {
  headline: 'Venda do seu jeito.',
  headlineAccent: 'Receba num só lugar.',
  description: 'Cartão, Pix, link e boleto, com uma conta digital para o seu negócio.',
  register: 'Abrir minha conta',
  signIn: 'Já tenho conta',
  artworkTitle: 'Venda aprovada',
  artworkSubtitle: 'Agora mesmo',
};
