import { CARD_PRESENT_METHODS } from './cardPresentMethods';
import type { ChargeMethod } from './ChargeMethod';
import { typedCardMethod } from './typedCardMethod';

/** In display order. */
export const CHARGE_METHODS: ChargeMethod[] = [...CARD_PRESENT_METHODS, typedCardMethod];
