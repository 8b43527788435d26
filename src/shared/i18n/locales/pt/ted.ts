import type { Translation } from '../../Translation';
import type * as en from '../en';

export const ted: Translation<typeof en.ted> = {
  title: 'TED',
  subtitle: 'Dias úteis, das 6h30 às 17h',
  accountSection: 'Dados bancários',
  holderSection: 'Titular da conta',
  bank: 'Banco',
  searchBank: 'Buscar banco',
  searchPlaceholder: 'Nome ou código',
  clearSearch: 'Limpar busca',
  chooseBank: 'Escolha o banco',
  bankCount_one: '{{count}} banco encontrado',
  bankCount_other: '{{count}} bancos encontrados',
  noBankMatches: 'Nenhum banco com este nome ou código.',
  branch: 'Agência',
  branchHint: 'Sem o dígito',
  accountNumber: 'Número da conta',
  accountNumberHint: 'Com o dígito, que pode ser uma letra',
  accountType: 'Tipo de conta',
  accountTypes: {
    checking: 'Conta corrente',
    savings: 'Conta poupança',
    payment: 'Conta de pagamento',
  },
  holderName: 'Nome completo ou razão social',
  missingHolderName: 'Digite o nome do titular.',
  holderTaxId: 'CPF ou CNPJ',
  useOwnDetails: 'A conta é minha',
  reviewTitle: 'Confirmar TED',
  scheduledTitle: 'A TED sai na {{date}}',
  scheduledMessage:
    'Estamos fora do horário bancário. O valor fica reservado, e você pode cancelar até lá.',
  discard: {
    title: 'Descartar esta TED?',
    message: 'Será preciso digitar os dados da conta de novo.',
    confirm: 'Descartar',
    cancel: 'Continuar digitando',
  },
};
