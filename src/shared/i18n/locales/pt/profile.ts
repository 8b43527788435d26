import type { Translation } from '../../Translation';
import type * as en from '../en';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  legalName: { CPF: 'Nome completo', CNPJ: 'Razão social' },
  phone: 'Celular',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  language: 'Idioma',
  signOut: 'Sair',
  signOutTitle: 'Sair do Tilim?',
  signOutMessage:
    'Seu saldo e suas vendas deixam de aparecer neste celular até você entrar de novo.',
};
