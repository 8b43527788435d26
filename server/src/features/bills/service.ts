import { getBusinessDate, type IsoDate } from '../../../../domain/isoDate';
import { getStartOfNextDay } from '../../clock';
import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import { parseBillCode } from '../../formats/billCode';
import { createFieldError } from '../../http/ApiError';
import { findBill, type BillQuery, type RegisteredBill } from '../../processor/bills';
import type { SessionMerchant } from '../auth/queries';
import { authorizeLookup, getConfirmedPayee, saveLookup } from '../lookups/service';
import { hasPaid } from '../movements/queries';
import type { Movement } from '../movements/schemas';
import { describeExternalHolder, toRecipient } from '../outgoing/payee';
import { sendPayment } from '../outgoing/service';
import type { BillLookup, BillPaymentRequest } from './schemas';

type PayableBill = Extract<RegisteredBill, { status: 'payable' }>;

async function getPayableBill(
  { processor }: Dependencies,
  query: Omit<BillQuery, 'reference'>,
): Promise<PayableBill> {
  const bill = await findBill(processor, { ...query, reference: createId() });
  if (!bill) {
    throw createFieldError('billCode', 'bill_not_found');
  }
  if (bill.status !== 'payable') {
    throw createFieldError('billCode', bill.status === 'paid' ? 'already_paid' : 'bill_expired');
  }
  return bill;
}

/** A bill with an open amount, such as a credit card's, keeps its barcode from month to month. */
function getDeduplicationKey(barcode: string, bill: PayableBill, paymentDate: IsoDate): string {
  return bill.faceAmountCents === null
    ? `bill:${barcode}:${bill.dueDate ?? paymentDate}`
    : `bill:${barcode}`;
}

function getTotalCents(bill: PayableBill): number | null {
  const { faceAmountCents, interestCents, discountCents } = bill;
  return faceAmountCents === null ? null : faceAmountCents + interestCents - discountCents;
}

export async function lookUpBill(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  billCode: string,
): Promise<BillLookup> {
  await authorizeLookup(dependencies, merchant);
  const merchantId = merchant.id;
  const paymentDate = getBusinessDate(dependencies.clock.now());
  const code = parseBillCode(billCode, paymentDate);
  if (!code.valid) {
    throw createFieldError('billCode', `bill_${code.reason}`);
  }
  const { barcode, digitableLine } = code;
  const bill = await getPayableBill(dependencies, { merchantId, barcode, paymentDate });
  const deduplicationKey = getDeduplicationKey(barcode, bill, paymentDate);
  if (await hasPaid(dependencies.database, merchant.accountId, deduplicationKey)) {
    throw createFieldError('billCode', 'already_paid');
  }
  const { status, beneficiary, ...terms } = bill;
  const destination = { kind: 'bill', barcode, digitableLine, ...terms } as const;
  const payee = { ...describeExternalHolder(beneficiary), destination, deduplicationKey };
  const amountCents = getTotalCents(bill);
  // Interest and discount change at midnight.
  const lookupId = await saveLookup(
    dependencies,
    { merchantId, payee, fixedAmountCents: amountCents },
    getStartOfNextDay(paymentDate),
  );
  return { ...destination, lookupId, amountCents, beneficiary: toRecipient(payee) };
}

export function payBill(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: BillPaymentRequest,
): Promise<Movement> {
  return sendPayment(dependencies, merchant, {
    type: 'bill',
    request,
    resolvePayment: async () => ({
      amountCents: request.amountCents,
      description: request.description,
      payee: await getConfirmedPayee(dependencies, merchant.id, { ...request, kind: 'bill' }),
    }),
  });
}
