import cardValidator from 'card-validator';
import {
  getCardBrand,
  getCardExpiryViolation,
  isValidCvv,
  normalizeCardExpiry,
  type CardBrand,
} from '../../../domain/cards';
import type { IsoDate } from '../../../domain/isoDate';
import { removeSeparators } from '../../../domain/pastedText';

interface CardFields {
  number: string;
  expiry: string;
  cvv: string;
}

type CardNumberValidation =
  | { numberValid: true; brand: CardBrand; last4: string; cvvLength: number }
  | { numberValid: false };

/** Holds the normalized card number and CVV, so it must not be logged or stored. */
type CardValidation = CardFields &
  CardNumberValidation & { expiryValid: boolean; cvvValid: boolean };

export function validateCard(card: CardFields, referenceDate: IsoDate): CardValidation {
  const number = removeSeparators(card.number);
  return {
    number,
    expiry: normalizeCardExpiry(card.expiry) ?? card.expiry,
    cvv: removeSeparators(card.cvv),
    ...validateCardNumber(number),
    expiryValid: getCardExpiryViolation(card.expiry, referenceDate) === null,
    cvvValid: isValidCvv(card.cvv),
  };
}

function validateCardNumber(number: string): CardNumberValidation {
  const { isValid, card } = cardValidator.number(number, { luhnValidateUnionPay: true });
  const brand = getCardBrand(card?.type);
  if (!isValid || !card || !brand) {
    return { numberValid: false };
  }
  return { numberValid: true, brand, last4: number.slice(-4), cvvLength: card.code.size };
}
