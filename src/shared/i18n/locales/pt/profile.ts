import type { Translation } from '../../Translation';
import type * as en from '../en';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  legalName: { CPF: 'Nome completo', CNPJ: 'Razão social' },
  phone: 'Celular',
  details: {
    title: 'Seus dados',
    subtitle: 'Dados pessoais e do negócio',
    holder: { CPF: 'Titular', CNPJ: 'Empresa' },
    tradeName: 'Nome fantasia',
    date: { CPF: 'Data de nascimento', CNPJ: 'Data de abertura' },
    contact: 'Contato',
    email: 'E-mail',
    address: 'Endereço',
    street: 'Rua',
    district: 'Bairro',
    city: 'Cidade',
    postalCode: 'CEP',
    verifiedNote: 'Conferidos na abertura da conta.',
  },
  paymentSettingsSubtitle: 'Taxas, parcelas e maquininhas',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  language: 'Idioma',
  signOut: 'Sair',
  signOutTitle: 'Sair do Tilim?',
  signOutMessage:
    'Seu saldo e suas vendas deixam de aparecer neste celular até você entrar de novo.',
};
