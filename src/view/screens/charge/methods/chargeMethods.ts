import type { ChargeMethod } from './ChargeMethod';
import { typedCardMethod } from './typedCardMethod';

/** In display order. */
export const CHARGE_METHODS: ChargeMethod[] = [typedCardMethod];
