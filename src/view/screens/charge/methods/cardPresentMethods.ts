import type { ChargeMethod } from './ChargeMethod';

export const CARD_PRESENT_METHODS: ChargeMethod[] = [];
