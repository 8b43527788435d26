import { z } from 'zod';
import { addDays, getBusinessDate, getDaysBetween, type IsoDate } from '../../../domain/isoDate';
import type { Database } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import type { BankSlipCode } from '../../src/formats/bankSlipCode';
import { parseBillCode, type BillCode } from '../../src/formats/billCode';
import type { BillQuery, RegisteredBill } from '../../src/processor/bills';
import { BENEFICIARY_BY_BILL_KIND, createSampleSlip, createSampleUtilityBill } from './sampleBills';
import type { Simulator } from './Simulator';
import type { SingleUseCodes } from './SingleUseCodes';
import { findTilimCharge } from './tilimCharges';

const sampleKindSchema = z.enum(['due', 'late', 'open', 'utility', 'paid', 'expired', 'unknown']);
type SampleKind = z.infer<typeof sampleKindSchema>;

interface Sample {
  label: string;
  createCode(today: IsoDate): BankSlipCode;
  /** The answer to a lookup, when the bill cannot be paid. */
  refusal?: RegisteredBill | null;
}

const FINE_RATE = 0.02;
const DAILY_INTEREST_RATE = 0.01 / 30;

function createDueSlip(today: IsoDate): BankSlipCode {
  return createSampleSlip(25_000, addDays(today, 10));
}

const SAMPLES: Record<SampleKind, Sample> = {
  due: { label: 'Due in 10 days', createCode: createDueSlip },
  late: {
    label: '15 days late',
    createCode: today => createSampleSlip(20_000, addDays(today, -15)),
  },
  open: { label: 'Open amount', createCode: today => createSampleSlip(0, addDays(today, 10)) },
  utility: { label: 'Electricity', createCode: () => createSampleUtilityBill(18_743) },
  paid: { label: 'Already paid', createCode: createDueSlip, refusal: { status: 'paid' } },
  expired: { label: 'Expired', createCode: createDueSlip, refusal: { status: 'expired' } },
  unknown: { label: 'Not registered', createCode: createDueSlip, refusal: null },
};

function calculateInterestCents({ amountCents, dueDate }: BillCode, paymentDate: IsoDate): number {
  const lateDayCount = dueDate ? getDaysBetween(dueDate, paymentDate) : 0;
  return amountCents && lateDayCount > 0
    ? Math.round(amountCents * (FINE_RATE + DAILY_INTEREST_RATE * lateDayCount))
    : 0;
}

/** Any well-formed barcode is registered, with the amount and the due date that it encodes. */
async function describeBill(database: Database, query: BillQuery): Promise<RegisteredBill | null> {
  const code = parseBillCode(query.barcode, query.paymentDate);
  if (!code.valid) {
    return null;
  }
  const charge = await findTilimCharge(database, { digitableLine: code.digitableLine });
  return {
    status: charge?.status ?? 'payable',
    beneficiary: charge?.holder ?? BENEFICIARY_BY_BILL_KIND[code.kind],
    dueDate: code.dueDate,
    faceAmountCents: code.amountCents,
    interestCents: charge ? 0 : calculateInterestCents(code, query.paymentDate),
    discountCents: 0,
  };
}

export function simulateBills(
  simulator: Simulator,
  { database, clock }: Dependencies,
  singleUseCodes: SingleUseCodes,
): void {
  const refusalByBarcode = new Map<string, RegisteredBill | null>();

  function issueBill(kind: SampleKind): BankSlipCode {
    const { createCode, refusal } = SAMPLES[kind];
    const code = createCode(getBusinessDate(clock.now()));
    if (refusal !== undefined) {
      refusalByBarcode.set(code.barcode, refusal);
    }
    return code;
  }

  simulator.addCall('/bills/lookup', (query: BillQuery) => {
    if (refusalByBarcode.has(query.barcode)) {
      return refusalByBarcode.get(query.barcode);
    }
    return singleUseCodes.isPaid(query.barcode)
      ? { status: 'paid' }
      : describeBill(database, query);
  });
  simulator.addControl('/bills', z.object({ kind: sampleKindSchema }), ({ kind }) =>
    issueBill(kind),
  );
  simulator.addSection(() => ({
    title: 'Bills to pay',
    description: 'Paste a line into Pay bill. Reloading this page issues new bills.',
    rows: sampleKindSchema.options.map(kind => ({
      label: SAMPLES[kind].label,
      detail: issueBill(kind).digitableLine,
    })),
  }));
}
