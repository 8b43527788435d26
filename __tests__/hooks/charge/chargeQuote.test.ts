import {
  findLowestRate,
  quoteCharge,
  quoteInstallmentOptions,
} from '../../../src/hooks/charge/chargeQuote';
import { buildDraft, buildPricing } from '../../support/charge';

const pricing = buildPricing();
const SLIP = { method: 'slip', cardFunding: null };

describe('quoteCharge', () => {
  it('adds the fee to the buyer total with pass-through', () => {
    const draft = buildDraft({ installments: 12, feePassThrough: true });

    expect(quoteCharge(draft, pricing)).toMatchObject({
      buyerTotalCents: 100_000,
      netCents: 90_000,
      installmentCents: 8_333,
      lastInstallmentCents: 8_337,
    });
  });

  it('takes the fee from the net without pass-through', () => {
    expect(quoteCharge(buildDraft({ installments: 12 }), pricing)).toMatchObject({
      buyerTotalCents: 90_000,
      netCents: 81_000,
    });
  });

  it.each([
    [{ grossCents: 99 }, 'amount_out_of_range'],
    [{ grossCents: 100 }, null],
    [{ grossCents: 5_000_000, feePassThrough: true }, null],
    [{ grossCents: 5_000_001 }, 'amount_out_of_range'],
    [{ grossCents: 10_000, installments: 24 }, 'installment_below_minimum'],
    [{ ...SLIP, grossCents: 199 }, 'net_not_positive'],
  ])('gives %j the violation %s', (overrides, expected) => {
    expect(quoteCharge(buildDraft(overrides), pricing).violation).toBe(expected);
  });

  it('blocks terms that have no rate', () => {
    const quote = quoteCharge(buildDraft(), { ...pricing, rates: [] });

    expect(quote.violation).toBe('installments_not_allowed');
  });

  it('previews an empty amount as zero despite a fixed fee', () => {
    const draft = buildDraft({ ...SLIP, grossCents: 0, feePassThrough: true });

    expect(quoteCharge(draft, pricing).buyerTotalCents).toBe(0);
  });

  it('never previews a negative net', () => {
    expect(quoteCharge(buildDraft({ ...SLIP, grossCents: 50 }), pricing).netCents).toBe(0);
  });

  it.each([
    ['slip', true],
    ['pix', false],
  ])('reports whether %s has a fee', (method, expected) => {
    expect(quoteCharge(buildDraft({ method, cardFunding: null }), pricing).hasFee).toBe(expected);
  });
});

describe('quoteInstallmentOptions', () => {
  it("stops at the merchant's maximum", () => {
    const options = quoteInstallmentOptions(buildDraft(), buildPricing({ maxInstallments: 3 }));

    expect(options.map(option => option.installments)).toEqual([1, 2, 3]);
  });

  it('has one option for debit', () => {
    const draft = buildDraft({ method: 'tap', cardFunding: 'debit' });

    expect(quoteInstallmentOptions(draft, pricing)).toMatchObject([{ rateBasisPoints: 129 }]);
  });

  it('blocks the options whose installment is below R$5.00', () => {
    const options = quoteInstallmentOptions(buildDraft({ grossCents: 10_000 }), pricing);

    const blockedOptions = options.filter(option => option.violation);
    expect(blockedOptions.map(option => option.installments)).toEqual([21, 22, 23, 24]);
  });
});

describe('findLowestRate', () => {
  it('ignores the rates of other methods', () => {
    expect(findLowestRate(pricing.rates, 'typed').rateBasisPoints).toBe(349);
  });
});
