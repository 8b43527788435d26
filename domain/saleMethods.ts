import { getNextBusinessDay } from './businessDays';
import type { IsoDate } from './isoDate';

export const SALE_METHODS = ['tap', 'machine', 'typed', 'link', 'slip', 'pix'] as const;
export type SaleMethod = (typeof SALE_METHODS)[number];

export const CARD_FUNDINGS = ['credit', 'debit'] as const;
export type CardFunding = (typeof CARD_FUNDINGS)[number];

/** Only a card that is present can be debit. Returns null for a method that takes no card. */
export function resolveCardFunding(
  method: SaleMethod,
  requestedFunding?: CardFunding | null,
): CardFunding | null {
  switch (method) {
    case 'tap':
    case 'machine':
      return requestedFunding ?? 'credit';
    case 'typed':
    case 'link':
      return 'credit';
    case 'slip':
    case 'pix':
      return null;
  }
}

export function allowsInstallments(method: SaleMethod, cardFunding: CardFunding | null): boolean {
  return resolveCardFunding(method, cardFunding) === 'credit';
}

/** A Pix sale settles on `paymentDate`; any other sale on the first business day after it. */
export function getSettlementDate(method: SaleMethod, paymentDate: IsoDate): IsoDate {
  return method === 'pix' ? paymentDate : getNextBusinessDay(paymentDate);
}
