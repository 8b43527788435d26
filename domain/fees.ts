import { MIN_INSTALLMENT_CENTS } from './chargeLimits';
import type { CardFunding, SaleMethod } from './saleMethods';

const BASIS_POINTS_PER_UNIT = 10_000;

export interface FeeRateKey {
  method: SaleMethod;
  cardFunding: CardFunding | null;
  installments: number;
}

export interface FeeRate extends FeeRateKey {
  rateBasisPoints: number;
  fixedFeeCents: number;
}

export interface FeeInput {
  grossCents: number;
  rateBasisPoints: number;
  fixedFeeCents: number;
  installments: number;
  feePassThrough: boolean;
}

export interface FeeBreakdown {
  feeCents: number;
  buyerTotalCents: number;
  netCents: number;
  /** The amount of every installment but the last, which also takes the remainder. */
  installmentCents: number;
  lastInstallmentCents: number;
  meetsMinimumInstallment: boolean;
}

export function findFeeRate(rates: readonly FeeRate[], key: FeeRateKey): FeeRate | undefined {
  return rates.find(
    rate =>
      rate.method === key.method &&
      rate.cardFunding === key.cardFunding &&
      rate.installments === key.installments,
  );
}

/**
 * Each formula divides one integer by another, once, so its rounding is exact. With a fractional
 * rate, R$279.00 at 7% with pass-through would give R$300.01 instead of R$300.00.
 */
export function calculateFees(input: FeeInput): FeeBreakdown {
  const { grossCents, installments, feePassThrough } = input;
  const buyerTotalCents = feePassThrough ? calculatePassThroughTotalCents(input) : grossCents;
  const netCents = feePassThrough ? grossCents : grossCents - calculateMerchantFeeCents(input);
  const installmentCents = Math.floor(buyerTotalCents / installments);
  return {
    feeCents: buyerTotalCents - netCents,
    buyerTotalCents,
    netCents,
    installmentCents,
    lastInstallmentCents: buyerTotalCents - installmentCents * (installments - 1),
    meetsMinimumInstallment: installments === 1 || installmentCents >= MIN_INSTALLMENT_CENTS,
  };
}

function calculateMerchantFeeCents(input: FeeInput): number {
  const { grossCents, rateBasisPoints, fixedFeeCents } = input;
  return Math.round((grossCents * rateBasisPoints) / BASIS_POINTS_PER_UNIT) + fixedFeeCents;
}

function calculatePassThroughTotalCents(input: FeeInput): number {
  const { grossCents, rateBasisPoints, fixedFeeCents } = input;
  const netBasisPoints = BASIS_POINTS_PER_UNIT - rateBasisPoints;
  return Math.ceil(((grossCents + fixedFeeCents) * BASIS_POINTS_PER_UNIT) / netBasisPoints);
}
