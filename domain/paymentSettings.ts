import type { SaleMethod } from './saleMethods';

/** The field of the payment settings that enables each sale method. */
export const SETTING_BY_METHOD = {
  tap: 'tapOnPhone',
  machine: 'cardMachine',
  typed: 'typed',
  link: 'link',
  slip: 'slip',
  pix: 'pix',
} as const satisfies Record<SaleMethod, string>;
