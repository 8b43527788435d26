import { Eta } from 'eta';
import type { Response } from 'express';
import { getInitials } from '../../../domain/initials';
import type { IsoDate } from '../../../domain/isoDate';
import type { Language } from '../http/language';
import { resolveServerPath } from '../paths';
import { formatDate, formatDateTime, formatMoney, LOCALE_BY_LANGUAGE } from './formatting';
import { formatTaxId } from './identityFormatting';
import { getPageLanguage } from './pageLanguage';
import { COMMON_TEXTS } from './texts';

/** The compiler does not check templates, so a misspelled name fails the request instead. */
function requireDefined(value: unknown): string {
  if (value === undefined || value === null) {
    throw new TypeError(`a template interpolated ${value}`);
  }
  return String(value);
}

const eta = new Eta({
  views: resolveServerPath('views'),
  cache: true,
  autoEscape: true,
  autoFilter: true,
  filterFunction: requireDefined,
});

/** Sends a template of `views/`, which reads `data` as `it` and its texts as `it.t`. */
export function renderPage(
  response: Response,
  template: string,
  texts: Record<Language, object>,
  data: object,
): void {
  const language = getPageLanguage(response.req);
  response.send(
    eta.render(template, {
      ...data,
      t: texts[language],
      common: COMMON_TEXTS[language],
      locale: LOCALE_BY_LANGUAGE[language],
      formatMoney: (amountCents: number) => formatMoney(amountCents, language),
      formatDate: (date: IsoDate) => formatDate(date, language, 'long'),
      formatDateTime: (instant: Date) => formatDateTime(instant, language),
      formatTaxId,
      getInitials,
    }),
  );
}
