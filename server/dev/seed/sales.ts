import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { FeeRate } from '../../../domain/fees';
import type { IsoDate } from '../../../domain/isoDate';
import { allowsInstallments, type CardFunding, type SaleMethod } from '../../../domain/saleMethods';
import type { Dependencies } from '../../src/dependencies';
import { priceSale } from '../../src/features/charges/pricingService';
import { recordPayment } from '../../src/features/sales/paymentService';
import { insertSale, updateSale } from '../../src/features/sales/queries';
import { settleDueSales } from '../../src/features/settlements/service';
import { listChargeEvents } from './charges';
import { getTimeOnDate, type SeedEvent } from './timeline';

interface SampleSale {
  hour: number;
  method: SaleMethod;
  cardFunding: CardFunding;
  product: { description?: string; grossCents: number };
  installments: number;
  card: { cardBrand: string; last4: string; authorizationCode: string };
  isDeclined: boolean;
}

const MIN_GROSS_CENTS_FOR_INSTALLMENTS = 20_000;

const sampleSaleArbitrary: fc.Arbitrary<SampleSale> = fc.record({
  hour: fc.integer({ min: 9 * 60, max: 19 * 60 }).map(minute => minute / 60),
  method: fc.constantFrom(
    'tap',
    'tap',
    'tap',
    'tap',
    'pix',
    'pix',
    'pix',
    'machine',
    'machine',
    'typed',
  ),
  cardFunding: fc.constantFrom('credit', 'credit', 'debit'),
  product: fc.constantFrom(
    { description: 'Vestido de linho', grossCents: 28_990 },
    { description: 'Conjunto de crochê', grossCents: 42_000 },
    { description: 'Bolsa de palha', grossCents: 15_800 },
    { description: 'Ajuste de barra', grossCents: 4_500 },
    { grossCents: 3_990 },
    { grossCents: 7_450 },
    { grossCents: 11_990 },
    { grossCents: 18_990 },
    { grossCents: 21_000 },
    { grossCents: 64_000 },
  ),
  installments: fc.constantFrom(1, 2, 3, 3, 6, 12),
  card: fc.record({
    cardBrand: fc.constantFrom('mastercard', 'visa', 'elo'),
    last4: fc.integer({ min: 1000, max: 9999 }).map(String),
    authorizationCode: fc.integer({ min: 100_000, max: 999_999 }).map(String),
  }),
  isDeclined: fc.integer({ min: 1, max: 16 }).map(draw => draw === 1),
});

function saveSampleSale(
  { database, clock }: Dependencies,
  { merchantId, feeRates, sample }: { merchantId: string; feeRates: FeeRate[]; sample: SampleSale },
): Promise<void> {
  const { method, cardFunding, product, card } = sample;
  const hasInstallments =
    allowsInstallments(method, cardFunding) &&
    product.grossCents >= MIN_GROSS_CENTS_FOR_INSTALLMENTS;
  const installments = hasInstallments ? sample.installments : 1;
  const now = clock.now();
  const terms = { ...product, merchantId, method, cardFunding, installments, createdAt: now };
  const newSale = priceSale(feeRates, { ...terms, feePassThrough: installments >= 6 });

  return database.transaction().execute(async transaction => {
    const sale = await insertSale(transaction, newSale);
    const payment = { processorRef: randomUUID(), paidAt: now };
    if (!sale.cardFunding) {
      await recordPayment(transaction, sale, payment);
    } else if (sample.isDeclined) {
      const decline = { status: 'declined', declineReason: 'insufficient_funds' } as const;
      await updateSale(transaction, sale, { ...card, ...decline, authorizationCode: null });
    } else {
      await recordPayment(transaction, sale, { ...card, ...payment });
    }
  });
}

/** Returns the day's settlement and its sales, which are the same on every run for one `date`. */
export function listSaleEvents(
  merchantId: string,
  feeRates: FeeRate[],
  date: IsoDate,
): SeedEvent[] {
  const [samples = []] = fc.sample(fc.array(sampleSaleArbitrary, { minLength: 3, maxLength: 9 }), {
    seed: Number(date.replaceAll('-', '')) * 7919,
    numRuns: 1,
    unbiased: true,
  });
  return [
    {
      time: getTimeOnDate(date, 6),
      applyEvent: dependencies => settleDueSales(dependencies, merchantId),
    },
    ...samples.map<SeedEvent>(sample => ({
      time: getTimeOnDate(date, sample.hour),
      applyEvent: dependencies => saveSampleSale(dependencies, { merchantId, feeRates, sample }),
    })),
    ...listChargeEvents(merchantId, date),
  ];
}
