import type { Translation } from '../../Translation';
import type * as en from '../en';

export const p2p: Translation<typeof en.p2p> = {
  title: 'Conta Tilim',
  subtitle: 'Cai na hora, todos os dias',
  heading: 'Para quem você vai transferir?',
  phoneOrTaxId: 'Celular, CPF ou CNPJ',
  searchHint: 'Se for celular, inclua o DDD',
  missingSearchText: 'Digite o celular, CPF ou CNPJ de quem vai receber.',
  search: 'Buscar conta',
  chooseTitle: 'Escolha a conta',
  chooseMessage: 'Há mais de uma conta com esse número.',
  tradeName: 'Loja',
  reviewTitle: 'Confirmar transferência',
};
