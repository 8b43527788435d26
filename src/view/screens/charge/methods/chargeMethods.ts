import { CARD_PRESENT_METHODS } from './cardPresentMethods';
import type { ChargeMethod } from './ChargeMethod';
import { linkMethod, pixMethod, slipMethod } from './openChargeMethods';
import { typedCardMethod } from './typedCardMethod';

/** In display order. */
export const CHARGE_METHODS: ChargeMethod[] = [
  ...CARD_PRESENT_METHODS,
  pixMethod,
  linkMethod,
  typedCardMethod,
  slipMethod,
];
