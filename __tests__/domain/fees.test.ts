import fc from 'fast-check';
import { calculateFees, findFeeRate } from '../../domain/fees';

fc.configureGlobal({ seed: 1, numRuns: 1_000 });

describe('calculateFees', () => {
  const singlePayment = { fixedFeeCents: 0, installments: 1, feePassThrough: false };
  const feeInputs = fc.record({
    grossCents: fc.integer({ min: 100, max: 5_000_000 }),
    rateBasisPoints: fc.integer({ min: 0, max: 3_000 }),
    fixedFeeCents: fc.integer({ min: 0, max: 500 }),
    installments: fc.integer({ min: 1, max: 24 }),
    feePassThrough: fc.boolean(),
  });

  it('deducts the rate and the fixed fee from the net without pass-through', () => {
    const input = { ...singlePayment, grossCents: 25_000, rateBasisPoints: 349, fixedFeeCents: 40 };

    expect(calculateFees(input)).toMatchObject({
      buyerTotalCents: 25_000,
      feeCents: 913,
      netCents: 24_087,
    });
  });

  it('adds the fee to the buyer total with pass-through', () => {
    const input = { ...singlePayment, grossCents: 25_000, rateBasisPoints: 349, fixedFeeCents: 40 };

    expect(calculateFees({ ...input, feePassThrough: true })).toMatchObject({
      buyerTotalCents: 25_946,
      feeCents: 946,
      netCents: 25_000,
    });
  });

  it('rounds half a cent up', () => {
    const fees = calculateFees({ ...singlePayment, grossCents: 5_000, rateBasisPoints: 129 });

    expect(fees.feeCents).toBe(65);
  });

  it('adds no cent to a pass-through total that divides exactly', () => {
    const input = { ...singlePayment, grossCents: 55_800, rateBasisPoints: 700 };

    expect(calculateFees({ ...input, feePassThrough: true }).buyerTotalCents).toBe(60_000);
  });

  it('puts the remainder in the last installment', () => {
    const input = { ...singlePayment, grossCents: 50_000, rateBasisPoints: 750, installments: 7 };

    expect(calculateFees(input)).toMatchObject({
      installmentCents: 7_142,
      lastInstallmentCents: 7_148,
    });
  });

  it.each([
    { grossCents: 1_000, installments: 2, feePassThrough: false, expected: true },
    { grossCents: 999, installments: 2, feePassThrough: false, expected: false },
    { grossCents: 950, installments: 2, feePassThrough: true, expected: true },
    { grossCents: 100, installments: 1, feePassThrough: false, expected: true },
  ])('applies the R$5.00 minimum to the buyer installment: %j', ({ expected, ...charge }) => {
    const fees = calculateFees({ ...charge, rateBasisPoints: 500, fixedFeeCents: 0 });

    expect(fees.meetsMinimumInstallment).toBe(expected);
  });

  it('splits any buyer total into installments that add up to it', () => {
    fc.assert(
      fc.property(feeInputs, input => {
        const { installmentCents, lastInstallmentCents, buyerTotalCents } = calculateFees(input);

        const sumCents = installmentCents * (input.installments - 1) + lastInstallmentCents;
        expect(sumCents).toBe(buyerTotalCents);
      }),
    );
  });

  it('passes on the smallest buyer total that covers the gross and the fee', () => {
    fc.assert(
      fc.property(feeInputs, input => {
        const { buyerTotalCents } = calculateFees({ ...input, feePassThrough: true });

        const netBasisPoints = 10_000 - input.rateBasisPoints;
        const scaledMinimum = (input.grossCents + input.fixedFeeCents) * 10_000;
        expect(buyerTotalCents * netBasisPoints).toBeGreaterThanOrEqual(scaledMinimum);
        expect((buyerTotalCents - 1) * netBasisPoints).toBeLessThan(scaledMinimum);
      }),
    );
  });
});

describe('findFeeRate', () => {
  const tapRate = { method: 'tap', installments: 1, fixedFeeCents: 0 } as const;
  const rates = [
    { ...tapRate, cardFunding: 'debit', rateBasisPoints: 129 },
    { ...tapRate, cardFunding: 'credit', rateBasisPoints: 500, installments: 2 },
    { ...tapRate, cardFunding: 'credit', rateBasisPoints: 349, method: 'typed' },
    { ...tapRate, cardFunding: 'credit', rateBasisPoints: 299 },
  ] as const;

  it('matches method, card funding and installments', () => {
    const rate = findFeeRate(rates, { method: 'tap', cardFunding: 'credit', installments: 1 });

    expect(rate?.rateBasisPoints).toBe(299);
  });

  it('returns undefined for a combination without a rate', () => {
    const rate = findFeeRate(rates, { method: 'tap', cardFunding: 'debit', installments: 2 });

    expect(rate).toBeUndefined();
  });
});
