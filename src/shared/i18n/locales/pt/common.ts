import type { Translation } from '../../Translation';
import type * as en from '../en';

export const common: Translation<typeof en.common> = {
  back: 'Voltar',
  backToHome: 'Voltar ao início',
  cancel: 'Cancelar',
  clipboardEmpty: 'Não há nada para colar.',
  pastedTextTooLong: 'Este texto é longo demais. Cole só a chave, o código ou o número.',
  close: 'Fechar',
  continue: 'Continuar',
  deleteDigit: 'Apagar',
  loadFailed: 'Não foi possível carregar',
  loading: 'Carregando',
  nextField: 'Próximo',
  offline: 'Sem conexão',
  offlineReason: 'Conecte-se à internet para continuar.',
  paste: 'Colar',
  retry: 'Tentar de novo',
  today: 'Hoje',
  yesterday: 'Ontem',
  updatedAtTime: 'Atualizado às {{time}}',
  updatedOnDate: 'Atualizado em {{date}}, {{time}}',
  crash: {
    title: 'Algo deu errado',
    message: 'Seu dinheiro está seguro. Tente de novo para voltar ao app.',
  },
};
