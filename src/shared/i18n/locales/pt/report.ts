import type { Translation } from '../../Translation';
import type * as en from '../en';

export const report: Translation<typeof en.report> = {
  shareFailed: 'Não foi possível enviar o arquivo. Tente de novo.',
};
