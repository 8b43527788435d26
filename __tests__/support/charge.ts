import type { Pricing } from '../../src/hooks/charge/chargeQuote';
import type { FeeRate, PaymentSettings } from '../../src/services/api/schema.generated';
import type { ChargeDraft } from '../../src/shared/redux/chargeDraftSlice';
import { apiMock } from './apiMock';

export function buildFeeRate(overrides: Partial<FeeRate> = {}): FeeRate {
  return {
    method: 'typed',
    cardFunding: 'credit',
    installments: 1,
    rateBasisPoints: 349,
    fixedFeeCents: 0,
    ...overrides,
  };
}

/** Typed card costs 3.49% in one installment, and 4% + 0.5% per installment from two up. */
export function buildPricing(settings: Partial<PaymentSettings> = {}): Pricing {
  const installmentRates = Array.from({ length: 23 }, (_, index) =>
    buildFeeRate({ installments: index + 2, rateBasisPoints: 500 + 50 * index }),
  );
  return {
    rates: [
      ...installmentRates,
      buildFeeRate(),
      buildFeeRate({ method: 'tap', cardFunding: 'debit', rateBasisPoints: 129 }),
      buildFeeRate({ method: 'slip', cardFunding: null, rateBasisPoints: 0, fixedFeeCents: 199 }),
      buildFeeRate({ method: 'pix', cardFunding: null, rateBasisPoints: 0 }),
    ],
    settings: {
      tapOnPhone: true,
      cardMachine: true,
      typed: true,
      link: true,
      slip: true,
      pix: true,
      feePassThroughDefault: false,
      maxInstallments: 24,
      ...settings,
    },
  };
}

export function mockPricing({ rates, settings } = buildPricing()) {
  apiMock.onGet('/fees').reply(200, { items: rates });
  apiMock.onGet('/settings').reply(200, settings);
}

export function buildDraft(overrides: Partial<ChargeDraft> = {}): ChargeDraft {
  return {
    method: 'typed',
    cardFunding: 'credit',
    grossCents: 90_000,
    installments: 1,
    feePassThrough: false,
    description: '',
    ...overrides,
  };
}
