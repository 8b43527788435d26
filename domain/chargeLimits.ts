import { getNextBusinessDay, isBusinessDay } from './businessDays';
import { getDaysBetween, type IsoDate } from './isoDate';

export const MIN_CHARGE_CENTS = 100;
const MAX_CHARGE_CENTS = 5_000_000;
export const MAX_INSTALLMENTS = 24;
export const MIN_INSTALLMENT_CENTS = 500;
export const MAX_DESCRIPTION_LENGTH = 140;
export const MIN_LINK_EXPIRY_DAYS = 1;
export const MAX_LINK_EXPIRY_DAYS = 30;
export const DEFAULT_LINK_EXPIRY_DAYS = 7;
export const MIN_SLIP_DUE_DAYS = 1;
export const MAX_SLIP_DUE_DAYS = 60;
export const MAX_PAYER_NAME_LENGTH = 100;
export const PAIRING_CODE_LENGTH = 6;
export const MAX_CARD_MACHINE_NAME_LENGTH = 30;

export type ChargeViolation =
  | 'amount_out_of_range'
  | 'installments_not_allowed'
  | 'installment_below_minimum'
  | 'net_not_positive';

interface PricedCharge {
  grossCents: number;
  installments: number;
  /** The merchant's setting, or 1 for a method that allows no installments. */
  maxInstallments: number;
  fees: { netCents: number; meetsMinimumInstallment: boolean };
}

/** Returns the first limit that `charge` breaks, or null when it can be created. */
export function getChargeViolation(charge: PricedCharge): ChargeViolation | null {
  const { grossCents, installments, maxInstallments, fees } = charge;
  if (grossCents < MIN_CHARGE_CENTS || grossCents > MAX_CHARGE_CENTS) {
    return 'amount_out_of_range';
  }
  if (installments < 1 || installments > Math.min(maxInstallments, MAX_INSTALLMENTS)) {
    return 'installments_not_allowed';
  }
  if (!fees.meetsMinimumInstallment) {
    return 'installment_below_minimum';
  }
  if (fees.netCents <= 0) {
    return 'net_not_positive';
  }
  return null;
}

export function isSlipDueDateAllowed(dueDate: IsoDate, today: IsoDate): boolean {
  const dayCount = getDaysBetween(today, dueDate);
  return dayCount >= MIN_SLIP_DUE_DAYS && dayCount <= MAX_SLIP_DUE_DAYS;
}

/** A slip that is due on a non-business day can be paid on the next business day. */
export function getLastSlipPaymentDate(dueDate: IsoDate): IsoDate {
  return isBusinessDay(dueDate) ? dueDate : getNextBusinessDay(dueDate);
}
