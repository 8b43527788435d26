// The checkout's script bundles this module, so it imports nothing from Node.
import { getCardExpiryViolation } from '../../../../domain/cards';
import type { IsoDate } from '../../../../domain/isoDate';
import { validateCard } from '../../formats/card';

/** In the order of the form. */
export const CARD_FIELD_NAMES = ['number', 'expiry', 'cvv', 'holderName'] as const;
export type CardFieldName = (typeof CARD_FIELD_NAMES)[number];

export type CardFormErrorCode =
  'invalidNumber' | 'invalidExpiry' | 'expired' | 'invalidCvv' | 'missingHolderName';
export type CardFormErrors = Partial<Record<CardFieldName, CardFormErrorCode>>;

export function findCardFormErrors(
  card: Record<CardFieldName, string>,
  referenceDate: IsoDate,
): CardFormErrors {
  const { numberValid, cvvValid } = validateCard(card, referenceDate);
  const expiryViolation = getCardExpiryViolation(card.expiry, referenceDate);
  const errors: CardFormErrors = {};
  if (!numberValid) {
    errors.number = 'invalidNumber';
  }
  if (expiryViolation) {
    errors.expiry = expiryViolation === 'expired' ? 'expired' : 'invalidExpiry';
  }
  if (!cvvValid) {
    errors.cvv = 'invalidCvv';
  }
  if (card.holderName.trim() === '') {
    errors.holderName = 'missingHolderName';
  }
  return errors;
}
