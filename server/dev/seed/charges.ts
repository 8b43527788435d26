import { randomUUID } from 'node:crypto';
import { addDays, getDaysBetween, type IsoDate } from '../../../domain/isoDate';
import { createId } from '../../src/database/ids';
import type { Dependencies } from '../../src/dependencies';
import { insertCardMachine, markCardMachinePaired } from '../../src/features/cardMachines/queries';
import { cancelCharge, resolveCharge } from '../../src/features/charges/lifecycleService';
import { chargeRequestSchema } from '../../src/features/charges/schemas';
import { createCharge } from '../../src/features/charges/service';
import { startRefund } from '../../src/features/refunds/service';
import { receiveSalePayment } from '../../src/features/sales/paymentService';
import type { SaleRow } from '../../src/features/sales/queries';
import { getSaleRow } from '../../src/features/sales/service';
import { createMachineDetails } from '../processor-simulator/machines';
import { createPayment } from '../processor-simulator/payments';
import { getTimeOnDate, type SeedEvent } from './timeline';

type ChargeStep = (dependencies: Dependencies, sale: SaleRow) => Promise<unknown>;

interface SampleCharge {
  terms: {
    method: 'link' | 'slip';
    grossCents: number;
    description: string;
    installments?: number;
  };
  payer?: { payerName: string; payerTaxId: string };
  /** What happens to the charge, each at a number of hours after its creation. */
  steps: [number, ChargeStep][];
}

const CREATION_HOUR = 10.25;
const SLIP_DUE_DAYS = 15;
const DAYS_BETWEEN_CHARGES = 2;

const paySale: ChargeStep = async (dependencies, sale) => {
  const payment = createPayment(sale.method, sale.buyerTotalCents, dependencies.clock.now());
  await receiveSalePayment(dependencies, sale, payment);
  await resolveCharge(dependencies, sale.id);
};
const expireSale: ChargeStep = (dependencies, sale) => resolveCharge(dependencies, sale.id);
const cancelSale: ChargeStep = (dependencies, sale) =>
  cancelCharge(dependencies, sale.merchantId, sale.id);
const refundSale: ChargeStep = (dependencies, { id, merchantId }) =>
  startRefund(dependencies, { merchantId, key: randomUUID(), fingerprint: id }, id);

/** The cycle is shorter than a slip's term, so one slip is open on any day. */
const SAMPLE_CHARGES: SampleCharge[] = [
  {
    terms: { method: 'link', grossCents: 28_990, description: 'Vestido de linho', installments: 3 },
    steps: [[1.6, paySale]],
  },
  {
    terms: { method: 'slip', grossCents: 96_000, description: 'Uniformes da recepção' },
    payer: { payerName: 'Pousada Vento Sul Ltda.', payerTaxId: '11444777000161' },
    steps: [[49.2, paySale]],
  },
  {
    terms: { method: 'link', grossCents: 15_800, description: 'Bolsa de palha' },
    steps: [
      [0.4, paySale],
      [5.1, refundSale],
    ],
  },
  {
    terms: {
      method: 'link',
      grossCents: 42_000,
      description: 'Conjunto de crochê',
      installments: 6,
    },
    steps: [[7 * 24, expireSale]],
  },
  {
    terms: { method: 'slip', grossCents: 54_000, description: 'Vestido sob medida' },
    payer: { payerName: 'Helena Duarte', payerTaxId: '11987654374' },
    steps: [[21 * 24, expireSale]],
  },
  {
    terms: { method: 'link', grossCents: 18_990, description: 'Saia midi estampada' },
    steps: [[22.7, paySale]],
  },
  {
    terms: { method: 'link', grossCents: 4_500, description: 'Ajuste de barra' },
    steps: [[3, cancelSale]],
  },
];

/** Returns the events of the link or slip that is created on `date`, on the days that have one. */
export function listChargeEvents(merchantId: string, date: IsoDate): SeedEvent[] {
  const cycleDay =
    getDaysBetween('2000-01-01', date) % (SAMPLE_CHARGES.length * DAYS_BETWEEN_CHARGES);
  const sample = SAMPLE_CHARGES.find((_, index) => index * DAYS_BETWEEN_CHARGES === cycleDay);
  if (!sample) {
    return [];
  }
  const request = chargeRequestSchema.parse({
    idempotencyKey: randomUUID(),
    installments: 1,
    feePassThrough: false,
    expectedBuyerTotalCents: sample.terms.grossCents,
    dueDate: addDays(date, SLIP_DUE_DAYS),
    ...sample.terms,
    ...sample.payer,
  });
  // A later step repeats the request, and its idempotency key yields the existing sale.
  const getOrCreateSale = async (dependencies: Dependencies): Promise<SaleRow> => {
    const sale = await createCharge(dependencies, { id: merchantId, status: 'active' }, request);
    return getSaleRow(dependencies.database, sale.id);
  };
  return [
    { time: getTimeOnDate(date, CREATION_HOUR), applyEvent: getOrCreateSale },
    ...sample.steps.map<SeedEvent>(([delayHours, runStep]) => ({
      time: getTimeOnDate(date, CREATION_HOUR + delayHours),
      applyEvent: async dependencies => runStep(dependencies, await getOrCreateSale(dependencies)),
    })),
  ];
}

export async function pairSampleCardMachine(
  { database, clock }: Dependencies,
  merchantId: string,
): Promise<void> {
  const id = createId();
  await insertCardMachine(database, { id, merchantId, name: 'Balcão', createdAt: clock.now() });
  await markCardMachinePaired(database, id, createMachineDetails());
}
