import type { Translation } from '../../Translation';
import type * as en from '../en';

export const period: Translation<typeof en.period> = {
  title: 'Período',
  today: 'Hoje',
  yesterday: 'Ontem',
  last7Days: '7 dias',
  last30Days: '30 dias',
  thisMonth: 'Este mês',
  lastMonth: 'Mês passado',
  allTime: 'Tudo',
  custom: 'Escolher datas',
  startDate: 'Primeiro dia',
  endDate: 'Último dia',
  confirmDate: 'OK',
  apply: 'Aplicar',
  previous: 'Período anterior',
  next: 'Próximo período',
  unbounded: 'Desde o início',
  range: '{{start}} a {{end}}',
  rangeInMonth: '{{startDay}} a {{endDay}} de {{month}}',
};
